import {
  Badge,
  Column,
  IconLine,
  Panel,
  Row,
  shorten,
  Text,
} from '@companion/ui';
import {StyleSheet} from 'react-native';
import type {Kind, Summary} from '../kinds/Kind';
import type {DisplayStatus, dueOf} from './displayStatus';

interface RequestSummaryProps {
  kind: Kind;
  summary: Summary;
  displayStatus: DisplayStatus;
  reference?: string | null;
  /** The approver's last word. */
  comment?: string | null;
  due?: ReturnType<typeof dueOf>;
}

const LINES_ON_A_CARD = 3;

// The ERP's text can be of any length, and laying out what is clamped away still costs.
const MAX_CHARACTERS = 400;
const truncate = (text: string) => shorten(text, MAX_CHARACTERS);

/** What a request is and where it stands. */
export function RequestSummary({
  kind,
  summary: {title, figure, line, warning},
  displayStatus,
  reference,
  due,
  comment,
  large,
}: RequestSummaryProps & {large?: boolean}) {
  const numberOfLines = large ? undefined : LINES_ON_A_CARD;
  const lines = [
    {
      icon: displayStatus.icon,
      tone: large ? displayStatus.tone : undefined,
      text: displayStatus.sentence,
    },
    ...(displayStatus.lines ?? []),
    ...(warning
      ? [{icon: 'alert', tone: 'waiting', text: warning} as const]
      : []),
  ];
  return (
    <>
      <Row wrap spread>
        <Text
          variant={large ? 'title' : 'strong'}
          numberOfLines={numberOfLines}
          style={styles.lead}>
          {truncate(title || kind.label)}
        </Text>
        {figure ? (
          <Text variant={large ? 'heading' : 'title'} tone="primary">
            {truncate(figure)}
          </Text>
        ) : null}
      </Row>
      <Row wrap spread>
        <IconLine
          icon={kind.icon}
          text={truncate(line || kind.label)}
          numberOfLines={numberOfLines}
        />
        <Badge label={displayStatus.label} tone={displayStatus.tone} />
      </Row>
      {lines.map(({text, ...look}, index) => (
        <IconLine
          key={index}
          {...look}
          text={truncate(text)}
          numberOfLines={numberOfLines}
        />
      ))}
      {comment ? (
        <IconLine icon="comment" text={truncate(comment)} numberOfLines={2} />
      ) : null}
      {reference || due ? (
        <Row wrap spread style={styles.foot}>
          {reference ? (
            <IconLine
              icon="reference"
              text={truncate(reference)}
              numberOfLines={numberOfLines}
            />
          ) : null}
          {due && (
            <IconLine
              icon="clock"
              tone={due.isOverdue ? 'danger' : undefined}
              text={due.text}
            />
          )}
        </Row>
      ) : null}
    </>
  );
}

/** The same, larger, at the head of the detail screen. */
export const RequestSummaryPanel = (props: RequestSummaryProps) => (
  <Panel tone={props.displayStatus.tone}>
    <Column gap="s">
      <RequestSummary large {...props} />
    </Column>
  </Panel>
);

const styles = StyleSheet.create({
  lead: {flexGrow: 1, flexBasis: 170},
  foot: {rowGap: 4},
});
