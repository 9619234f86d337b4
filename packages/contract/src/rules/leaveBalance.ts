import type {LeaveType} from '../wire/leave';
import type {LeaveDay} from './leaveCount';

/** One leave period's days. */
export type Balance = Pick<
  LeaveType,
  'balanceDays' | 'pendingDays' | 'lapsing'
>;

export interface LapsingDays {
  lastDay: string;
  days: number;
  /** How many of them the leave takes. */
  used: number;
  /** How many lapse before it can. */
  missed: number;
}

interface BalanceChange {
  /** What these dates can draw on, so without the days missed. Null when the leave is unlimited. */
  before: number | null;
  after: number | null;
  /** Soonest first. */
  lapsing: LapsingDays[];
}

export interface PeriodCharge extends BalanceChange {
  /** Undefined for the current period. */
  from?: string;
  charged: number;
  pending: number;
  /** Days that would have been carried into it, had this leave not used them first. */
  notCarried: number;
  /** The same, once pending leave has had its days. */
  lessPending: BalanceChange;
}

export interface LeaveCharge {
  /** Those that are charged, in date order; if none is, the one where the leave starts. */
  periods: PeriodCharge[];
  problem?: 'overBalance' | 'overBalanceLessPending';
}

type Balances = Balance & Pick<LeaveType, 'laterBalances'>;
type Period = Balance & {from?: string; carriedDays?: number | null};
type Part = NonNullable<Balance['lapsing']>[number];
type Days = readonly Pick<LeaveDay, 'date' | 'cost'>[];

/** To six decimals: an accrued balance of 14 can arrive as 13.999999999999998. */
export const roundDays = (days: number) => Math.round(days * 1e6) / 1e6 + 0;

const costOf = (days: Days) => days.reduce((sum, {cost}) => sum + cost, 0);

const bySoonest = (one: Part, other: Part) =>
  one.lastDay < other.lastDay ? -1 : 1;

function drawOn(
  balanceDays: number | null,
  parts: Part[],
  days: Days,
): BalanceChange {
  if (balanceDays === null) {
    return {before: null, after: null, lapsing: []};
  }
  const lastDate = days.at(-1)?.date ?? '';
  let paid = 0;
  let before = balanceDays;
  const lapsing = parts
    .map(({lastDay, days: count}) => ({lastDay, days: roundDays(count)}))
    .filter(part => part.days > 0)
    .sort(bySoonest)
    .map(part => {
      const inTime = costOf(days.filter(({date}) => date <= part.lastDay));
      const used = roundDays(Math.min(part.days, inTime - paid));
      const missed = part.lastDay < lastDate ? roundDays(part.days - used) : 0;
      paid += used;
      before -= missed;
      return {...part, used, missed};
    });
  const after = roundDays(before - costOf(days));
  return {before: roundDays(before), after, lapsing};
}

/** Carried days are the oldest, so they come off those that lapse soonest. */
function withoutDays(parts: Part[], count: number) {
  let left = count;
  return [...parts].sort(bySoonest).map(part => {
    const taken = Math.min(part.days, left);
    left -= taken;
    return {...part, days: part.days - taken};
  });
}

/** `leftBefore` is what the same leave has left of the period before, if it was there. */
function chargePeriod(
  period: Period,
  days: Days,
  leftBefore?: number | null,
): PeriodCharge {
  const {from, pendingDays} = period;
  const carried = period.carriedDays ?? 0;
  const notCarried = roundDays(
    Math.max(0, carried - Math.max(0, leftBefore ?? carried)),
  );
  const balanceDays =
    period.balanceDays === null ? null : period.balanceDays - notCarried;
  const parts = withoutDays(period.lapsing ?? [], notCarried);
  return {
    from,
    charged: costOf(days),
    pending: roundDays(pendingDays),
    notCarried,
    ...drawOn(balanceDays, parts, days),
    lessPending: drawOn(
      balanceDays === null ? null : balanceDays - pendingDays,
      parts.map(part => ({...part, days: part.days - (part.pendingDays ?? 0)})),
      days,
    ),
  };
}

function periodOn(type: Balances, date: string): Period {
  let period: Period = type;
  for (const later of type.laterBalances ?? []) {
    if ((period.from ?? '') < later.from && later.from <= date) {
      period = later;
    }
  }
  return period;
}

/** The balance for leave on one date, with nothing charged. */
export const balanceOn = (type: Balances, date: string) =>
  chargePeriod(periodOn(type, date), [{date, cost: 0}]);

/** Charges days, given in date order, each to its period, and there to the days that lapse soonest. */
export function chargeLeave(type: Balances, days: Days): LeaveCharge {
  const daysByPeriod = new Map<Period, Days[number][]>();
  for (const day of days) {
    const period = periodOn(type, day.date);
    const charged = daysByPeriod.get(period) ?? [];
    if (day.cost > 0) {
      charged.push(day);
    }
    daysByPeriod.set(period, charged);
  }
  const crossed: PeriodCharge[] = [];
  for (const [period, charged] of daysByPeriod) {
    crossed.push(chargePeriod(period, charged, crossed.at(-1)?.after));
  }
  const periods = crossed.filter(({charged}) => charged > 0);
  const isOver = ({after}: BalanceChange) => after !== null && after < 0;
  return {
    periods: periods.length ? periods : [balanceOn(type, days[0]?.date ?? '')],
    problem: periods.some(isOver)
      ? 'overBalance'
      : periods.some(({lessPending}) => isOver(lessPending))
        ? 'overBalanceLessPending'
        : undefined,
  };
}
