import {assignmentOf} from '../documents/activities';
import {
  type Decision,
  decidedStep,
  reversalStep,
  type Step,
  UNTRACKED,
  waitingStep,
} from '../documents/document';
import {builtInId} from '../references';
import {entriesAfter, type Entry, type Event} from '../thread';
import type {OdooUser, Session} from '../user';
import {type Person, toInstant, toPerson} from '../values';
import type {LeaveState} from './rows';

/** The states that a decision leads to, in the only order in which they can follow one another. */
const DECIDED = ['validate1', 'validate', 'refuse'] as const;
type DecidedState = (typeof DECIDED)[number];

interface Change extends Event {
  /** Undefined for an edit, a return to approval or a cancellation. */
  to?: DecidedState;
}

export async function readActivityTypes({odoo}: Session) {
  const [first, second] = await Promise.all([
    builtInId(odoo, 'hr_holidays.mail_act_leave_approval'),
    builtInId(odoo, 'hr_holidays.mail_act_leave_second_approval'),
  ]);
  return {first, second};
}
type ActivityTypes = Awaited<ReturnType<typeof readActivityTypes>>;

/** Tells each decision by its subtype, or by what Odoo posts along with it. */
function changesIn(thread: Entry[], types: ActivityTypes): Change[] {
  const changes = thread.filter(({type}) => type === 'change');
  return changes.map((change, index) => {
    const along = entriesAfter(thread, changes[index - 1]).filter(
      ({id, type, at, author}) =>
        id < change.id &&
        type === 'system' &&
        at === change.at &&
        author.id === change.author.id,
    );
    if (!change.isNote) {
      return {...change, to: 'validate'};
    }
    if (along.some(({hasRecipients}) => hasRecipients)) {
      return {...change, to: 'refuse'};
    }
    const closesFirstStep = along.some(
      ({activityTypeId}) => activityTypeId && activityTypeId === types.first,
    );
    return {...change, to: closesFirstStep ? 'validate1' : undefined};
  });
}

/** Stands in for the history that an imported leave lacks. */
function untrackedChange(leave: LeaveState): Change {
  const approver = leave.second_approver_id || leave.first_approver_id;
  return {
    id: UNTRACKED,
    at: toInstant(leave.write_date),
    author: approver
      ? {id: approver.user_partner_id || 0, name: approver.name}
      : {id: 0, name: 'Odoo'},
  };
}

/** The decisions that led to a state, and when the leave last began to wait before them. */
function replay(leave: LeaveState, changes: Change[], state?: DecidedState) {
  const decisions: Partial<Record<DecidedState, Change>> = {};
  const earlier = [...changes];
  if (state) {
    const known = earlier.findLastIndex(({to}) => to === state);
    decisions[state] = earlier.splice(known)[0] ?? untrackedChange(leave);
    for (const before of DECIDED.slice(0, DECIDED.indexOf(state)).reverse()) {
      decisions[before] =
        earlier.at(-1)?.to === before ? earlier.pop() : undefined;
    }
  }
  const undone = earlier.findLastIndex(({to}) => to);
  const returned = undone < 0 ? undefined : earlier[undone + 1];
  return {decisions, submittedAt: returned?.at ?? toInstant(leave.create_date)};
}

function plannedSteps(leave: LeaveState, types: ActivityTypes, user: OdooUser) {
  const manager = leave.employee_id.leave_manager_id;
  const managers = manager ? [toPerson(manager)] : [];
  const officers = leave.holiday_status_id.responsible_ids.map(toPerson);
  const plans: Person[][] = {
    no_validation: [],
    manager: [managers],
    hr: [officers],
    both: [managers, officers],
  }[leave.validation_type];
  return plans.map((responsible, index) => {
    const {assignees} = assignmentOf(
      leave.activity_ids,
      index ? types.second : types.first,
      user.timeZone,
    );
    const holders = [
      ...new Map(
        [...responsible, ...assignees].map(person => [person.id, person]),
      ).values(),
    ];
    // With nobody named, it waits for every officer.
    const isMine =
      holders.length > 0
        ? holders.some(({id}) => id === user.partnerId)
        : user.isLeaveOfficer;
    return waitingStep(index + 1, holders, isMine, 'Time Off Officers');
  });
}

/** Named by its role, since today's approver may not be the one who was passed over. */
const SKIPPED = {
  status: 'skipped',
  approverName: 'Time Off Approver',
  approverId: null,
} as const;

const toDecision = (change: Change): Decision => ({
  ...change,
  action: change.to === 'refuse' ? 'reject' : 'approve',
});

const STATUSES = {
  validate1: 'pending',
  validate: 'approved',
  refuse: 'rejected',
} as const;

export function routingOf(
  leave: LeaveState,
  thread: Entry[],
  types: ActivityTypes,
  user: OdooUser,
) {
  const changes = changesIn(thread, types);
  const cancelled =
    leave.state === 'cancel'
      ? (changes.pop() ?? untrackedChange(leave))
      : undefined;
  const state = cancelled
    ? changes.at(-1)?.to
    : DECIDED.find(each => each === leave.state);
  const {decisions, submittedAt} = replay(leave, changes, state);
  const [first, approval, refusal] = DECIDED.map(
    to => decisions[to] && toDecision({...decisions[to], to}),
  );

  const planned = plannedSteps(leave, types, user);
  const isTwoSteps = planned.length === 2;
  // An officer's approval passes over the first of two steps.
  const isFirstSkipped = isTwoSteps && approval && !first;
  const outcomes =
    isTwoSteps && (first || approval)
      ? [first, approval ?? refusal]
      : [approval ?? refusal];
  const reached = [submittedAt, isFirstSkipped ? submittedAt : first?.at];
  const steps = planned.map((plan, index): Step => {
    const step = {...plan, reachedAt: reached[index]};
    const outcome = outcomes[index];
    if (outcome) {
      return decidedStep(step, outcome, thread);
    }
    return isFirstSkipped ? {...step, ...SKIPPED} : step;
  });
  if (approval && refusal) {
    const last = steps.at(-1) ?? waitingStep(0, [], false, '');
    steps.push(reversalStep(last, refusal, thread));
  }

  const reachedStatus = state ? STATUSES[state] : 'pending';
  const isWithdrawn = cancelled && reachedStatus === 'pending';
  return {
    status: isWithdrawn ? ('withdrawn' as const) : reachedStatus,
    submittedAt,
    withdrawnAt: isWithdrawn ? cancelled.at : undefined,
    dueAt: assignmentOf(
      leave.activity_ids,
      first ? types.second : types.first,
      user.timeZone,
    ).dueAt,
    steps,
    decisions: [
      ...changes.filter(({to}) => to).map(toDecision),
      ...[first, approval, refusal].flatMap(each => each ?? []),
    ],
    /** Set if it was cancelled after its approval. */
    cancelled: reachedStatus === 'approved' ? cancelled : undefined,
  };
}
