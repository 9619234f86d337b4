import {Badge, Column, IconLine, Panel, Row, Text} from '@companion/ui';
import {StyleSheet} from 'react-native';
import type {Kind, Summary} from '../kinds/Kind';
import type {DisplayStatus} from './displayStatus';

interface RequestSummaryProps {
  kind: Kind;
  summary: Summary;
  displayStatus: DisplayStatus;
}

/** What a request is and where it stands. */
export function RequestSummary({
  kind,
  summary: {title, figure, line},
  displayStatus,
  large,
}: RequestSummaryProps & {large?: boolean}) {
  return (
    <>
      <Row wrap spread>
        <Text variant={large ? 'title' : 'strong'} style={styles.lead}>
          {title || kind.label}
        </Text>
        {figure ? (
          <Text variant={large ? 'heading' : 'title'} tone="primary">
            {figure}
          </Text>
        ) : null}
      </Row>
      <Row wrap spread>
        <IconLine icon={kind.icon} text={line || kind.label} />
        <Badge label={displayStatus.label} tone={displayStatus.tone} />
      </Row>
      <IconLine
        icon={displayStatus.icon}
        tone={large ? displayStatus.tone : undefined}
        text={displayStatus.sentence}
      />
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

const styles = StyleSheet.create({lead: {flexGrow: 1, flexBasis: 170}});
