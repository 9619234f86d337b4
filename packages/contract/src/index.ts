export * from './limits';
export * from './routes';
export * from './rules/actions';
export {datesBetween, weekdayOf} from './rules/calendarDays';
export * from './rules/decision';
export * from './rules/eform';
export * from './rules/expense';
export * from './rules/features';
export * from './rules/leaveBalance';
export * from './rules/leaveCancellation';
export * from './rules/leaveCount';
export {
  leaveRangeProblem,
  leavesOverlap,
  startsAtNoon,
} from './rules/leaveRange';
export type {LeaveRange} from './rules/leaveRange';
export * from './rules/leaveRequest';
export * from './rules/messages';
export * from './rules/money';
export * from './rules/returnToWork';
export * from './rules/search';
export * from './rules/status';
export * from './rules/text';
export * from './rules/typedDate';
export {
  bothReadings,
  formatDecimal,
  PLAIN_SEPARATORS,
  readNumber,
  writeNumber,
} from './rules/typedNumber';
export type {NumberProblem, Separators} from './rules/typedNumber';
export {unusualDate} from './rules/unusualDate';
export type {DateTense} from './rules/unusualDate';
export * from './wire/alerts';
export * from './wire/approvals';
export * from './wire/attachments';
export * from './wire/company';
export * from './wire/features';
export * from './wire/forms';
export * from './wire/leave';
export * from './wire/lenient';
export * from './wire/messages';
export * from './wire/problem';
export * from './wire/requests';
