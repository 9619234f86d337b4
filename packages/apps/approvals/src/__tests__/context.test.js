import {screen} from '@testing-library/react-native';
import {press, setUpApp} from '../../../../../test/app';
import {openItem} from './steps';

const app = setUpApp();
const days = {
  startDate: '2031-03-03',
  startHalf: false,
  endDate: '2031-03-05',
  endHalf: false,
};
const leave = {leaveTypeName: 'Annual leave', ...days, durationDays: 3};

async function open(...contents) {
  await app.office.reset({pending: 0, history: 0});
  for (const content of contents) {
    await app.office.routeDocument({pdf: null, fields: [], ...content});
  }
  await app.open();
}

test('leave shows its balance and who else is off, and unknown never reads as nobody', async () => {
  const halfDay = {...days, endDate: days.startDate, startHalf: true};
  await open(
    {
      docNumber: 'LV-1',
      leave: {
        ...leave,
        balanceBefore: 0.9999999999999998,
        balanceAfter: -2,
        othersOff: [{name: 'Ana Lima', ...halfDay}],
      },
    },
    {docNumber: 'LV-2', leave: {...leave, othersOff: []}},
    {docNumber: 'LV-3', leave: {...leave, othersOff: null}},
  );
  await openItem(/LV-1/);
  await screen.findByText('Ana Lima');
  for (const text of [
    '3 – 5 Mar 2031',
    '3 days',
    '1 day',
    /^[-−]2 days/,
    'This is more than their balance',
    '3 Mar 2031, from noon',
  ]) {
    screen.getByText(text);
  }
  await press('Back');
  await openItem(/LV-2/);
  await screen.findByText(/^Nobody else/);
  expect(screen.queryByText(/balance/i)).toBeNull();
  await press('Back');
  await openItem(/LV-3/);
  await screen.findByText('Who else is off is not known');
  expect(screen.queryByText(/^Nobody else/)).toBeNull();

  await press('Approve');
  await press('Confirm approval');
  await press(/^Approved/, 'radio');
  await openItem(/LV-3/);
  await screen.findByText('3 – 5 Mar 2031');
  expect(screen.queryByText(/else is off/)).toBeNull();
});

test('leave gives its dates once, with their half days', async () => {
  await open({
    docNumber: 'LV-1',
    leave: {...leave, endHalf: true, repeatedFields: ['To']},
    fields: [
      {label: 'To', value: '5 Mar 2031, morning'},
      {label: 'Reason', value: 'A wedding'},
    ],
  });
  await openItem(/LV-1/);
  await screen.findByText('A wedding');
  screen.getByText('3 – 5 Mar 2031');
  screen.getByText('Until noon');
  expect(screen.queryByText(/morning|From noon/)).toBeNull();
});

test('a second try gives the earlier reason, and each line its own outcome', async () => {
  await open({
    docNumber: 'EXP-2',
    previousAttempt: {
      docNumber: 'EXP-1',
      rejectedBy: 'Sam Deputy',
      comment: 'Name the client.',
    },
    lines: [
      {description: 'Train', status: 'approved'},
      {description: 'Wine', status: 'rejected', comment: 'Not covered'},
    ],
  });
  await openItem(/EXP-2/);
  await screen.findByText('EXP-1 · rejected by Sam Deputy');
  screen.getByText('The reason then: Name the client.');
  await screen.findByText('Rejected: Not covered');
});
