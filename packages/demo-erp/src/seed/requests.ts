import {
  type FiledRequest,
  type LeaveType,
  type Status,
  sumAmounts,
} from '@companion/contract';
import {type AccountName, APPROVER_NAME, COLLEAGUES} from '../erp/accounts';
import {seededReceipt} from '../erp/files';
import {countFor} from '../erp/leave';
import {found} from '@companion/server';
import {referenceOf} from '../erp/requestDocument';
import {
  advanceTrail,
  openTrail,
  settleRequest,
  skipWaitingSteps,
} from '../erp/trail';
import type {Desk, World} from '../erp/world';
import {nth} from './catalogue';
import {EQUIPMENT_FORM} from './settings';
import {dateIn, DAY, daysAgo, HOUR, instantAt, spread} from './time';

type Content = {
  [Kind in FiledRequest['kind']]: Pick<
    Extract<FiledRequest, {kind: Kind}>,
    'kind' | 'payload'
  >;
}[FiledRequest['kind']];

const COMMENTS = {
  leave: ['Enjoy the break.', 'Too many of the team are away that week.'],
  leaveCancellation: ['Noted.', 'Your cover is already booked.'],
  returnToWork: ['Welcome back.', 'The date does not match your timesheet.'],
  eform: ['Ordered today.', 'Please use the spare one from the stores.'],
  expense: ['Paid with your next salary.', 'The receipts are missing.'],
};

/** A pending or rejected request has passed its first step; a withdrawn one has not. */
function filed(
  id: string,
  content: Content,
  status: Status,
  submitted: number,
  approvers: string[],
): FiledRequest {
  const after = (hours: number) => instantAt(submitted + hours * HOUR);
  const submittedAt = after(0);
  const steps = openTrail(approvers, submittedAt);
  const [praise, objection] = COMMENTS[content.kind];
  if (status === 'withdrawn') {
    skipWaitingSteps(steps);
  } else {
    advanceTrail(steps, {status: 'approved', at: after(2.4)});
  }
  if (status === 'rejected') {
    advanceTrail(steps, {status, at: after(5.1), comment: objection});
  } else if (status === 'approved') {
    approvers.slice(1).forEach((_, index) => {
      const comment = index === approvers.length - 2 ? praise : null;
      advanceTrail(steps, {status, at: after(5.1 + index * 22), comment});
    });
  }
  const request = {...content, id, localId: null, status, submittedAt, steps};
  settleRequest(request, after(3));
  return request;
}

const CLAIMS = [
  ['Client workshop in Antwerp', '86.40', '129.00', '38.75'],
  ['Supplier audit in Hamburg', '214.20', '142.50', '46.10'],
  ['Trade fair in Paris', '178.00', '196.00', '61.30'],
  ['Quay inspection in Ghent', '54.60', '98.00', '27.90'],
] as const;

function claim(index: number, submitted: number): Content {
  const [title, train, hotel, dinner] = nth(CLAIMS, index);
  const date = instantAt(submitted - 3 * DAY).slice(0, 10);
  const lines = [
    {date, category: 'Travel', amount: train, description: 'Return train'},
    {date, category: 'Lodging', amount: hotel, description: 'One night'},
    {date, category: 'Meals', amount: dinner, description: 'Dinner'},
  ];
  const total = sumAmounts([train, hotel, dinner]);
  return {kind: 'expense', payload: {title, currency: 'EUR', lines, total}};
}

/** Gives each line but the last a receipt. */
function withReceipts(desk: Desk, name: string, content: Content): Content {
  if (content.kind === 'expense') {
    const {lines, currency} = content.payload;
    lines.slice(0, -1).forEach((line, index) => {
      const file = seededReceipt(`${name}-${index}`, {...line, currency});
      line.receiptUri = file.uri = `seeded:${file.id}`;
      desk.files.set(file.id, file);
    });
  }
  return content;
}

const equipment = (index: number, submitted: number): Content => ({
  kind: 'eform',
  payload: {
    templateId: EQUIPMENT_FORM.id,
    templateTitle: EQUIPMENT_FORM.title,
    fields: EQUIPMENT_FORM.fields,
    values: {
      item: nth(['Monitor', 'Headset', 'Laptop', 'Phone'], index),
      quantity: 1,
      'needed.by': instantAt(submitted + 21 * DAY).slice(0, 10),
      'notes[0]': 'For working on site.',
      policy: true,
    },
  },
});

/** Every kind in every status, then as many older claims and forms as make up `count`. */
export function seededRequests(
  world: World,
  account: AccountName,
  count: number,
  routedIds: string[],
) {
  const {deputy, director, finance, people} = COLLEAGUES;
  const manager = account === 'approver' ? director : deputy;
  const approversFor = (id: string, {kind}: Content) => {
    const office = kind === 'expense' ? finance : people;
    if (routedIds.includes(id)) {
      return [manager, APPROVER_NAME];
    }
    return kind === 'leave' || kind === 'expense'
      ? [manager, account === 'approver' ? deputy : director, office]
      : [manager, office];
  };
  let number = account === 'approver' ? 400_000 : 3330;
  const file = (name: string, status: Status, at: number, content: Content) => {
    const id = `${account}-${name}`;
    return {
      ...filed(id, content, status, at, approversFor(id, content)),
      reference: referenceOf(content.kind, number++),
    };
  };

  const leavePayload = (
    typeId: string,
    week: number,
    days: number,
    reason: string,
  ) => {
    const type: LeaveType = found(
      world.desks[account].leaveTypes.find(({id}) => id === typeId),
      'leave type',
    );
    const range = {
      startDate: dateIn(week, 1),
      endDate: dateIn(week, days),
      startHalf: false,
      endHalf: false,
    };
    return {
      ...range,
      leaveTypeId: type.id,
      leaveTypeName: type.name,
      durationDays: countFor(world, type, range).total,
      reason,
    };
  };
  const leave = (...details: Parameters<typeof leavePayload>): Content => ({
    kind: 'leave',
    payload: leavePayload(...details),
  });
  const back = (
    name: string,
    from: ReturnType<typeof leavePayload>,
    week: number,
  ): Content => ({
    kind: 'returnToWork',
    payload: {
      leaveRequestId: `${account}-${name}`,
      returnDate: dateIn(week, 1),
      notes: 'Back full time.',
      leaveTypeName: from.leaveTypeName,
      leaveStartDate: from.startDate,
      leaveEndDate: from.endDate,
    },
  });
  const course = leavePayload('study', -2, 5, 'Welding inspection course');
  const move = leavePayload('unpaid', -9, 5, 'Moving house');

  // prettier-ignore
  const plan: [string, Status, number, (at: number) => Content][] = [
    ['leave-pending', 'pending', 1, () => leave('annual', 8, 5, 'Family visit')],
    ['expense-pending', 'pending', 2, at => withReceipts(world.desks[account], `${account}-claim`, claim(0, at))],
    ['eform-pending', 'pending', 3, at => equipment(0, at)],
    ['return-pending', 'pending', 4, () => back('leave-course', course, -1)],
    ['expense-approved', 'approved', 8, at => claim(1, at)],
    ['leave-rejected', 'rejected', 11, () => leave('annual', 10, 4, 'Walking holiday')],
    ['eform-approved', 'approved', 15, at => equipment(1, at)],
    ['expense-rejected', 'rejected', 19, at => claim(2, at)],
    ['leave-withdrawn', 'withdrawn', 23, () => leave('annual', 12, 3, 'Long weekend')],
    ['eform-rejected', 'rejected', 27, at => equipment(2, at)],
    ['leave-course', 'approved', 31, () => ({kind: 'leave', payload: course})],
    ['expense-withdrawn', 'withdrawn', 35, at => claim(3, at)],
    ['eform-withdrawn', 'withdrawn', 39, at => equipment(3, at)],
    ['leave-approved', 'approved', 46, () => leave('annual', -4, 5, 'Time with family')],
    ['return-approved', 'approved', 49, () => back('leave-move', move, -8)],
    ['return-rejected', 'rejected', 52, () => back('leave-move', move, -8)],
    ['return-withdrawn', 'withdrawn', 54, () => back('leave-move', move, -8)],
    ['leave-upcoming', 'approved', 60, () => leave('annual', 14, 3, 'Spring break')],
    ['leave-move', 'approved', 80, () => ({kind: 'leave', payload: move})],
  ];
  const recent = plan.slice(0, count).map(([name, status, age, content]) => {
    const at = daysAgo(age);
    return file(name, status, at, content(at));
  });

  const submittedAt = spread(count, 85);
  const older = Array.from({length: count - recent.length}, (_, index) => {
    const at = submittedAt(index);
    const content = (index % 3 === 2 ? equipment : claim)(index, at);
    const status = index % 7 === 5 ? 'rejected' : 'approved';
    return file(`old-${index + 1}`, status, at, content);
  });
  return [...recent, ...older];
}
