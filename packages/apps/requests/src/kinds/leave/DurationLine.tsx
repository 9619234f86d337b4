import {formatDateRange} from '@companion/core';
import {Column, FOOTER_TEXT_SCALE, Text, useAnnouncement} from '@companion/ui';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {FooterNote} from '../../forms/FooterNote';
import type {LeaveValidation} from './leaveValidation';
import {dayCount, formatDays, formatFreeDays} from './formatDays';
import {t} from './i18n';
import type {LeaveCalculation} from './leaveCalculation';

function durationOf({count, isEstimate}: LeaveCalculation) {
  if (count.total === 0) {
    return t('duration.none');
  }
  const duration = count.days.some(({reason}) => reason === 'calendarDay')
    ? formatDays(count.total)
    : t('duration.working', dayCount(count.total));
  return isEstimate ? t('duration.estimate', {duration}) : duration;
}

function subtitleOf(
  {count, range}: LeaveCalculation,
  {charge}: LeaveValidation,
) {
  if (count.problem) {
    return t('duration.chooseHint');
  }
  const [period, ...others] = charge?.periods ?? [];
  const {before = null, after = null} = period?.lessPending ?? {};
  return before === null ||
    after === null ||
    others.length > 0 ||
    count.total === 0
    ? formatDateRange(range.startDate, range.endDate)
    : t('duration.left', {free: formatFreeDays(before), ...dayCount(after)});
}

/** The live count, and under it the one thing that matters most. */
export function DurationLine({
  leaveCalculation,
  validation,
  changeNote,
  children,
}: PropsWithChildren<{
  leaveCalculation: LeaveCalculation;
  validation: LeaveValidation;
  /** What the form has just changed by itself. */
  changeNote: string | undefined;
}>) {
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
      {changeNote ? <FooterNote tone="neutral" text={changeNote} /> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({lines: {gap: 0, paddingHorizontal: 4}});
