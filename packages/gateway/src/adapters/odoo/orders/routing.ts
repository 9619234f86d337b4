import {type Decision, decidedStep, waitingStep} from '../documents/document';
import {builtInId} from '../references';
import {entriesAfter, type Entry, type Event} from '../thread';
import type {Session} from '../user';
import {type Optional, toInstant, toPerson, type UserRow} from '../values';

export interface OrderState {
  state: 'draft' | 'sent' | 'to approve' | 'purchase' | 'cancel';
  user_id: Optional<UserRow>;
  date_approve: Optional<string>;
  create_date: string;
  create_uid: UserRow;
  write_date: string;
}

/** Odoo posts `confirmed` both when an order is sent for approval and when it needs none. */
export async function readOrderSubtypes({odoo}: Session) {
  const [confirmed, approved] = await Promise.all([
    builtInId(odoo, 'purchase.mt_rfq_confirmed'),
    builtInId(odoo, 'purchase.mt_rfq_approved'),
  ]);
  return {confirmed, approved};
}
interface Viewer {
  id: number;
  isManager: boolean;
}

type Subtypes = Awaited<ReturnType<typeof readOrderSubtypes>>;

/** The latest request for approval, and the approval that it got. Undefined if none was needed. */
function latestRound(
  order: OrderState,
  thread: Entry[],
  subtypes: Subtypes,
): {submitted: Event; approved?: Event} | undefined {
  const [latest, earlier] = thread
    .filter(({subtypeId}) => subtypeId === subtypes.confirmed)
    .reverse();
  if (order.state === 'to approve') {
    // An imported order has no history.
    return {
      submitted: latest ?? {
        id: 0,
        at: toInstant(order.create_date),
        author: toPerson(order.create_uid),
      },
    };
  }
  if (!latest) {
    return undefined;
  }
  const approved = entriesAfter(thread, latest).find(
    ({subtypeId}) => subtypeId === subtypes.approved,
  );
  const wentStraightThrough =
    !approved &&
    order.date_approve &&
    toInstant(order.date_approve) >= latest.at;
  if (!wentStraightThrough) {
    return {submitted: latest, approved};
  }
  // This is also how Odoo records the approval of an order that had just been cancelled.
  return earlier && earlier.author.id !== latest.author.id
    ? {submitted: earlier, approved: latest}
    : undefined;
}

/** Odoo has one Cancel for both: it is a withdrawal if the requester's side pressed it, and not as its approver. */
function rejectionOf(
  order: OrderState,
  thread: Entry[],
  submitted: Event,
  me: Viewer,
) {
  const since = entriesAfter(thread, submitted);
  const changes = since.filter(({type}) => type === 'change');
  // Once the order is a draft again, only the app's own note still tells of a rejection.
  const note = since.findLast(({mark}) => mark?.kind === 'reject');
  if (note) {
    return changes.findLast(
      ({id, author}) => id < note.id && author.id === note.author.id,
    );
  }
  const cancelled = order.state === 'cancel' ? changes.at(-1) : undefined;
  const requesters = [
    submitted.author.id,
    order.user_id && order.user_id.partner_id,
  ].filter(id => !(me.isManager && id === me.id));
  return cancelled && !requesters.includes(cancelled.author.id)
    ? cancelled
    : undefined;
}

function decisionOf(
  order: OrderState,
  thread: Entry[],
  round: {submitted: Event; approved?: Event},
  me: Viewer,
): Decision | undefined {
  if (round.approved) {
    return {...round.approved, action: 'approve'};
  }
  const rejected =
    order.state === 'to approve'
      ? undefined
      : rejectionOf(order, thread, round.submitted, me);
  return rejected && {...rejected, action: 'reject'};
}

/** How the latest request for approval was decided, if it was. */
export function decisionOn(
  order: OrderState,
  thread: Entry[],
  subtypes: Subtypes,
  me: Viewer,
) {
  const round = latestRound(order, thread, subtypes);
  return round && decisionOf(order, thread, round, me);
}

/** How earlier rounds ended. A plain change in one stands for its cancellation. */
function earlierDecisions(
  thread: Entry[],
  submitted: Event,
  subtypes: Subtypes,
) {
  const first = thread.find(({subtypeId}) => subtypeId === subtypes.confirmed);
  return entriesAfter(thread, first)
    .filter(
      ({id, type, subtypeId}) =>
        id < submitted.id &&
        type === 'change' &&
        subtypeId !== subtypes.confirmed,
    )
    .map((entry): Decision => ({
      ...entry,
      action: entry.subtypeId === subtypes.approved ? 'approve' : 'reject',
    }));
}

export function routingOf(
  order: OrderState,
  thread: Entry[],
  subtypes: Subtypes,
  me: Viewer,
) {
  const round = latestRound(order, thread, subtypes);
  if (!round) {
    return undefined;
  }
  const {submitted} = round;
  const decision = decisionOf(order, thread, round, me);
  const step = {
    ...waitingStep(1, [], me.isManager, 'Purchase Administrators'),
    reachedAt: submitted.at,
  };
  const ended = decision?.action === 'reject' ? 'rejected' : 'withdrawn';
  const status = (
    {
      'to approve': 'pending',
      purchase: 'approved',
      cancel: ended,
      draft: ended,
      sent: ended,
    } as const
  )[order.state];
  const lastChange = thread.findLast(({type}) => type === 'change');
  return {
    requester: submitted.author,
    status,
    submittedAt: submitted.at,
    withdrawnAt:
      status === 'withdrawn'
        ? (lastChange?.at ?? toInstant(order.write_date))
        : undefined,
    steps: [decision ? decidedStep(step, decision, thread) : step],
    decisions: [
      ...earlierDecisions(thread, submitted, subtypes),
      ...(decision ? [decision] : []),
    ],
  };
}
