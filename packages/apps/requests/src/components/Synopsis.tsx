import {Badge, Column, IconLine, Panel, Row, Text} from '@companion/ui';
import {StyleSheet} from 'react-native';
import type {Kind, Summary} from '../kinds/Kind';
import type {Standing} from './standing';

interface SynopsisProps {
  kind: Kind;
  summary: Summary;
  standing: Standing;
}

/** What a request is and where it stands. */
export function Synopsis({
  kind,
  summary: {title, figure, line},
  standing,
  large,
}: SynopsisProps & {large?: boolean}) {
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
        <Badge label={standing.label} tone={standing.tone} />
      </Row>
      <IconLine
        icon={standing.icon}
        tone={large ? standing.tone : undefined}
        text={standing.sentence}
      />
    </>
  );
}

/** The same, larger, at the head of the detail screen. */
export const SynopsisPanel = (props: SynopsisProps) => (
  <Panel tone={props.standing.tone}>
    <Column gap="s">
      <Synopsis large {...props} />
    </Column>
  </Panel>
);

const styles = StyleSheet.create({lead: {flexGrow: 1, flexBasis: 170}});
