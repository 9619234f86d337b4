import fc from 'fast-check';
import {canReturnFrom, countLeave, leavesOverlap} from '@companion/contract';
import {openErp} from './inProcess';

const DAY = 86_400_000;
afterEach(() => jest.useRealTimers());

test('the demo starts with a working company’s documents', async () => {
  const {approver, office} = openErp();
  const {items, counts} = await approver.call('listApprovals');
  const now = office.state().now;
  expect(counts).toEqual({pending: 12, approved: 32, rejected: 8});
  expect(items.filter(({dueAt}) => dueAt && dueAt < now)).toHaveLength(2);
  expect(items).toContainEqual(
    expect.objectContaining({amount: '1255.255', currency: 'KWD'}),
  );
  expect(items).toContainEqual(expect.objectContaining({pdfUrl: null}));
  expect(
    await approver.all('listApprovals', {status: 'approved'}),
  ).toContainEqual(expect.objectContaining({documentStatus: 'rejected'}));
  expect(office.document({id: 'po-10455'}).status).toBe('withdrawn');
});

test.each(['approver', 'employee'])(
  'the %s has every kind of request in every status',
  async account => {
    const rows = await openErp()[account].all('listRequests', {});
    expect(rows).toHaveLength(40);
    expect(new Set(rows.map(({kind, status}) => kind + status)).size).toBe(16);
  },
);

test.each([0, 3, 5000])('a history of %i has that many rows', async history => {
  const {approver} = openErp({history, pending: 30});
  const {counts} = await approver.call('listApprovals');
  expect([counts.pending, counts.approved + counts.rejected]).toEqual([
    30,
    history,
  ]);
  expect((await approver.call('listRequests')).total).toBe(history);
});

test('on whatever day it starts, the past is past and the holiday week is free', async () => {
  const start = fc.integer({min: Date.UTC(2027, 0), max: Date.UTC(2034, 0)});
  await fc.assert(
    fc.asyncProperty(start, async now => {
      jest.useFakeTimers({
        now,
        doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
      });
      const {approver, employee, office} = openErp();
      const {monday, friday} = office.state().holidayWeek;
      const range = {
        startDate: monday,
        endDate: friday,
        startHalf: false,
        endHalf: true,
      };
      const calendar = await employee.call('getCalendar', {
        query: {from: monday, to: friday},
      });
      const booked = (await employee.call('listBookedLeave')).items;
      expect(countLeave({...range, ...calendar}).total).toBe(3.5);
      expect(Date.parse(monday) - now).toBeGreaterThan(6 * DAY);
      expect(Date.parse(monday) - now).toBeLessThan(29 * DAY);
      expect(booked.filter(own => leavesOverlap(own, range))).toEqual([]);
      expect(booked.filter(canReturnFrom)).toHaveLength(2);

      const records = [
        ...(await approver.all('listApprovals', {q: 'er'})),
        ...(await employee.all('listRequests', {})),
      ];
      const times = records.flatMap(({steps}) =>
        steps.flatMap(step => [step.reachedAt, step.decidedAt]),
      );
      expect(times.filter(time => Date.parse(time) > now)).toEqual([]);
    }),
    {
      seed: 7,
      numRuns: 25,
      examples: [[Date.UTC(2029, 11, 10)], [Date.UTC(2027, 11, 6)]],
    },
  );
});
