import {formatDateRange} from '@companion/core';
import {Column, FOOTER_TEXT_SCALE, Text, useAnnouncement} from '@companion/ui';
import {StyleSheet} from 'react-native';
import {FooterNote} from '../../forms/FooterNote';
import type {LeaveValidation} from './leaveValidation';
import {formatDays} from './formatDays';
import {t} from './i18n';
import type {LeaveCalculation} from './leaveCalculation';

function durationOf({count, calendar}: LeaveCalculation) {
  if (count.total === 0) {
    return t('duration.none');
  }
  const duration = count.days.some(({reason}) => reason === 'calendarDay')
    ? formatDays(count.total)
    : t('duration.working', {count: count.total});
  return calendar.isEstimate ? t('duration.estimate', {duration}) : duration;
}

function subtitleOf(
  {count, range}: LeaveCalculation,
  {charge}: LeaveValidation,
) {
  if (count.problem) {
    return t('duration.chooseHint');
  }
  const left =
    charge?.periods.length === 1 ? charge.periods[0]?.after : undefined;
  const dates = formatDateRange(range.startDate, range.endDate);
  return typeof left === 'number' && count.total > 0
    ? `${dates} · ${t('duration.left', {days: formatDays(left)})}`
    : dates;
}

/** The live count, and under it the one thing that matters most. */
export function DurationLine({
  leaveCalculation,
  validation,
}: {
  leaveCalculation: LeaveCalculation;
  validation: LeaveValidation;
}) {
  const {problem, total} = leaveCalculation.count;
  const {blocker, warnings} = validation;
  const duration = problem ? undefined : durationOf(leaveCalculation);
  const note = blocker ?? warnings[0];
  useAnnouncement(duration);
  return (
    <Column style={styles.lines}>
      <Text
        testID="duration"
        variant="heading"
        tone={total > 0 ? 'primary' : duration ? 'danger' : undefined}
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {duration ?? t(blocker ? 'duration.unreadable' : 'duration.choose')}
      </Text>
      {note ? (
        // While a date is being typed, its field speaks for itself.
        <FooterNote
          tone={blocker ? 'danger' : 'waiting'}
          text={note}
          silent={problem === 'invalidDate'}
        />
      ) : (
        <Text
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
          {subtitleOf(leaveCalculation, validation)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({lines: {gap: 0, paddingHorizontal: 4}});
