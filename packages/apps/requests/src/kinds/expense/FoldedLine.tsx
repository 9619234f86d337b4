import {readDate} from '@companion/contract';
import {Column, IconLine, Panel, Text, Touchable} from '@companion/ui';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {DateWarning} from '../../forms/DateWarning';
import {t as formText} from '../../i18n';
import {t} from './i18n';
import {LineSummary} from './LineSummary';
import {amountOf, checkLine, type Line} from './values';

interface FoldedLineProps {
  line: Line;
  index: number;
  currency: string;
  categories: string[];
  onOpen(id: string, index: number): void;
}

/** A line of a long claim, out of the way until it is tapped. */
export const FoldedLine = memo(
  ({line, index, currency, categories, onOpen}: FoldedLineProps) => {
    const number = index + 1;
    const [problem] = Object.values(
      checkLine(line, number, currency, categories),
    );
    return (
      <Touchable
        testID="folded-line"
        aria-expanded={false}
        onPress={() => onOpen(line.id, index)}
        style={styles.line}>
        <Column grow>
          <Panel>
            <Text variant="label" tone="primary">
              {t('unfold', {number})}
            </Text>
            <LineSummary
              line={{
                ...line,
                date: readDate(line.date).date ?? '',
                amount: amountOf(line, currency) ?? '',
              }}
              number={number}
              currency={currency}
              hasReceipt={line.receipt !== undefined}
            />
            <DateWarning value={line.date} />
            {problem && (
              <IconLine
                icon="alert"
                tone="danger"
                text={formText('form.firstProblem', problem)}
              />
            )}
          </Panel>
        </Column>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  // Unstretched, or Chromium lays it out again for each keystroke in another line.
  line: {flexDirection: 'row', alignItems: 'flex-start'},
});
