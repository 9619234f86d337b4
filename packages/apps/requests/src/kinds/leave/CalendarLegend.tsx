import {Row, Text} from '@companion/ui';
import {memo, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {
  DayMark,
  OthersCount,
  RestSwatch,
} from '../../components/calendar/DayMark';
import {MARKS} from './dayNotes';
import {t} from './i18n';

function Entry({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Row style={styles.entry}>
      {children}
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </Row>
  );
}

export const CalendarLegend = memo(
  ({hasHalfRest, hasTeam}: {hasHalfRest: boolean; hasTeam: boolean}) => (
    <Row aria-hidden wrap style={styles.legend}>
      <Entry label={t('legend.rest')}>
        <RestSwatch rest="day" />
      </Entry>
      {hasHalfRest && (
        <Entry label={t('legend.halfRest')}>
          <RestSwatch rest="afternoon" />
        </Entry>
      )}
      {MARKS.map(mark => (
        <Entry key={mark} label={t(`legend.${mark}`)}>
          <DayMark mark={mark} />
        </Entry>
      ))}
      {hasTeam && (
        <Entry label={t('legend.others')}>
          <OthersCount count={1} />
        </Entry>
      )}
    </Row>
  ),
);

const styles = StyleSheet.create({
  legend: {justifyContent: 'center', marginTop: 4, columnGap: 12, rowGap: 2},
  entry: {gap: 6},
});
