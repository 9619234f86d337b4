import type {
  Absence,
  EFormTemplate,
  ExpenseOptions,
  Holiday,
  LeaveType,
} from '@companion/contract';
import {dateIn} from './time';

const YEARLY_HOLIDAYS: Holiday[] = [
  {date: '01-01', name: 'New Year’s Day'},
  {date: '05-01', name: 'Labour Day'},
  {date: '12-24', name: 'Christmas Eve', afternoonOnly: true},
  {date: '12-25', name: 'Christmas Day'},
  {date: '12-26', name: 'Boxing Day'},
  {date: '12-31', name: 'New Year’s Eve', afternoonOnly: true},
];

const isClear = (weeks: number) =>
  [1, 2, 3, 4, 5].every(weekday =>
    YEARLY_HOLIDAYS.every(({date}) => !dateIn(weeks, weekday).endsWith(date)),
  );

/** Days to try the leave form on. No seeded leave and no other holiday falls in their weeks. */
export function landmarkDates() {
  const [first = 2, second = 3] = [2, 3, 4, 5].filter(isClear);
  return {
    holidayWeek: {
      monday: dateIn(first, 1),
      wednesday: dateIn(first, 3),
      friday: dateIn(first, 5),
    },
    afternoonHoliday: dateIn(second, 5),
  };
}

export function holidays(): Holiday[] {
  const {holidayWeek, afternoonHoliday} = landmarkDates();
  return [
    ...YEARLY_HOLIDAYS,
    {date: holidayWeek.wednesday, name: 'Founders’ Day'},
    {date: afternoonHoliday, name: 'Harbour Festival', afternoonOnly: true},
  ];
}

export function absences(): Absence[] {
  const rows = [
    ['Priya Raman', 1, 4, 1, 5],
    ['Kwame Boateng', 3, 1, 3, 2],
    ['Ingrid Sørensen', 5, 3, 6, 2],
    ['Zoë Müller', 8, 1, 8, 3],
    ['José Álvarez', 8, 3, 9, 2],
  ] as const;
  return rows.map(([name, firstWeek, firstDay, lastWeek, lastDay]) => ({
    name,
    startDate: dateIn(firstWeek, firstDay),
    startHalf: false,
    endDate: dateIn(lastWeek, lastDay),
    endHalf: false,
  }));
}

export function leaveTypes(): LeaveType[] {
  const usual = {
    allowsHalfDay: true,
    requiresAttachment: false,
    allowsNegativeBalance: false,
    pendingDays: 0,
  };
  const nextYear = `${new Date().getFullYear() + 1}-01-01`;
  // prettier-ignore
  return [
    {...usual, id: 'annual', name: 'Annual leave', balanceDays: 18.5,
      lapsing: [{days: 7, lastDay: dateIn(11, 5)}],
      laterBalances: [{from: nextYear, balanceDays: 25, pendingDays: 0}]},
    {...usual, id: 'personal', name: 'Personal days', balanceDays: 2},
    {...usual, id: 'study', name: 'Study leave', balanceDays: 5, allowsHalfDay: false},
    {...usual, id: 'sick', name: 'Sick leave', balanceDays: 10, requiresAttachment: true},
    {...usual, id: 'unpaid', name: 'Unpaid leave', balanceDays: null},
    {...usual, id: 'lieu', name: 'Time off in lieu', balanceDays: 1.5, allowsNegativeBalance: true},
  ];
}

// prettier-ignore
export const EQUIPMENT_FORM: EFormTemplate = {
  id: 'equipment',
  title: 'Equipment request',
  fields: [
    {key: 'item', label: 'Item', type: 'choice', required: true, options: ['Laptop', 'Monitor', 'Phone', 'Headset']},
    {key: 'quantity', label: 'Quantity', type: 'number', required: true, max: 5},
    {key: 'needed.by', label: 'Needed by', type: 'date', required: true},
    {key: 'notes[0]', label: 'What it is for', type: 'text', required: false, max: 200},
    {key: 'policy', label: 'I have read the equipment policy', type: 'checkbox', required: true},
  ],
};

// prettier-ignore
export const TEMPLATES: EFormTemplate[] = [
  EQUIPMENT_FORM,
  {
    id: 'address',
    title: 'Change of address',
    fields: [
      {key: 'address.street', label: 'Street and number', type: 'text', required: true, max: 80},
      {key: 'address.city', label: 'Postcode and town', type: 'text', required: true, max: 60},
      {key: 'from', label: 'Moving on', type: 'date', required: true},
      {key: 'payslips', label: 'Post my payslips there', type: 'checkbox', required: false},
    ],
  },
  {
    id: 'letter',
    title: 'Employment letter',
    fields: [
      {key: 'purpose', label: 'Purpose', type: 'choice', required: true, options: ['Visa', 'Mortgage', 'Tenancy', 'Other']},
      {key: 'to', label: 'Addressed to', type: 'text', required: false, max: 100},
    ],
  },
];

export const EXPENSE_OPTIONS: ExpenseOptions = {
  categories: ['Travel', 'Lodging', 'Meals', 'Supplies', 'Training', 'Other'],
  currencies: ['EUR', 'USD', 'GBP', 'CHF', 'JPY', 'KWD'],
};
