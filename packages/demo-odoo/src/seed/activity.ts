import {OdooClient} from '../client';
import {daysFromNow, weekdayIn} from './dates';
import {
  attachFile,
  createOrders,
  fileLeave,
  refuseExpense,
  submitExpense,
} from './documents';
import {allocateLeave} from './people';
import {drawReceipt} from './receipt';

const HOLIDAYS = [
  {name: "Founders' Day", date: weekdayIn(2, 3), from: '00:00:00'},
  {name: 'Staff afternoon', date: weekdayIn(6, 5), from: '12:00:00'},
];

async function seedCalendar(admin: OdooClient, people: OdooClient[]) {
  for (const {name, date, from} of HOLIDAYS) {
    await admin.create('resource.calendar.leaves', {
      name,
      date_from: `${date} ${from}`,
      date_to: `${date} 23:59:59`,
    });
  }
  for (const person of people) {
    const annual = {
      employeeId: await person.employeeId(),
      type: 'Annual leave',
      from: daysFromNow(-90),
    };
    await allocateLeave(admin, {...annual, days: 20, to: daysFromNow(365)});
    await allocateLeave(admin, {...annual, days: 5, to: daysFromNow(75)});
  }
}

/** Holidays, allocations, and documents both waiting and decided, dated from today. */
export async function seedActivity(admin: OdooClient) {
  const signIn = (login: string) => OdooClient.signIn(admin.url, login);
  const [approver, employee, buyer] = await Promise.all([
    signIn('approver'),
    signIn('employee'),
    signIn('buyer'),
  ]);
  await seedCalendar(admin, [approver, employee, buyer]);

  const decided = await createOrders(buyer, 4);
  await approver.call('purchase.order', 'button_approve', [decided.slice(1)]);
  await approver.call('purchase.order', 'button_cancel', [decided.slice(0, 1)]);
  await createOrders(buyer, 4);

  const approvedLeave = [
    await fileLeave(employee, {
      from: weekdayIn(8, 1),
      to: weekdayIn(8, 2),
      reason: 'Moving house',
    }),
    await fileLeave(buyer, {from: weekdayIn(4, 2), to: weekdayIn(4, 3)}),
  ];
  await approver.call('hr.leave', 'action_approve', [approvedLeave]);
  await fileLeave(employee, {
    from: weekdayIn(4, 1),
    to: weekdayIn(4, 5),
    reason: 'A week in the mountains',
  });
  await fileLeave(buyer, {
    type: 'Unpaid leave',
    from: weekdayIn(10, 1),
    to: weekdayIn(11, 5),
    reason: 'Language course',
  });
  const sick = await fileLeave(buyer, {
    type: 'Sick leave',
    from: weekdayIn(-1, 4),
  });
  await attachFile(
    buyer,
    'hr.leave',
    sick,
    await drawReceipt('Riverside Clinic', 40),
  );

  const taxi = await submitExpense(employee, {
    name: 'Taxi to the trade fair',
    category: 'Travel & Accommodation',
    amount: 38.5,
    date: daysFromNow(-20),
  });
  await approver.call('hr.expense', 'action_approve', [[taxi]]);
  const minibar = await submitExpense(employee, {
    name: 'Minibar',
    amount: 24,
    date: daysFromNow(-19),
  });
  await refuseExpense(
    approver,
    minibar,
    'The travel policy does not cover this.',
  );
  await submitExpense(employee, {
    name: 'Lunch with Northgate Packaging',
    amount: 86.4,
    receipt: await drawReceipt('The Corner Table', 86.4),
  });
}
