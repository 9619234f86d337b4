const {field} = require('../../locators');
const {setOffline, signIn} = require('../../steps');
const {ARABIC_COMMENT, open, press, until} = require('../steps');

const DAYS = {
  startDate: '2031-03-03',
  startHalf: false,
  endDate: '2031-03-07',
  endHalf: false,
};
const LEAVE = {
  docType: 'Leave request',
  category: 'leave',
  subject: 'Spring break',
  amount: null,
  pdf: null,
  fields: [],
  lines: [],
  leave: {
    leaveTypeName: 'Annual leave',
    ...DAYS,
    durationDays: 5,
    balanceBefore: 4.5,
    balanceAfter: -0.5,
    othersOff: [
      {name: 'Ana Lima', ...DAYS, endDate: '2031-03-04'},
      {
        name: 'Maximilian Featherstonehaugh',
        ...DAYS,
        endDate: '2031-03-03',
        startHalf: true,
      },
    ],
  },
};
const SECOND_TRY = {
  previousAttempt: {
    docNumber: 'EXP-2041',
    rejectedBy: 'Sam Deputy',
    rejectedAt: '2026-12-01T10:00:00Z',
    comment: 'Name the client.',
  },
  lines: [
    {description: 'Train', amount: '80.00', status: 'approved'},
    {
      description: 'Wine',
      amount: '45.00',
      status: 'rejected',
      comment: 'Not covered',
    },
  ],
  fields: [],
};

/** Overdue by so much that they are listed in this order. */
async function route(office, contents) {
  await office.reset({pending: 0, history: 0});
  const ids = [];
  for (const [index, content] of contents.entries()) {
    const {id} = await office.routeDocument({
      docNumber: `DOC-${index + 1}`,
      dueAt: `2026-01-0${index + 1}T09:00:00Z`,
      ...content,
    });
    ids.push(id);
  }
  return ids;
}

async function reviewing({page, office, see}) {
  const approve = async () => {
    await press(page, 'Approve');
    await press(page, 'Confirm approval');
  };
  const [, , third] = await route(office, [LEAVE, SECOND_TRY, {}, {}]);
  await signIn(page);
  await page.getByRole('button', {name: /^Review/}).click();
  await until(page, '1 of 4');
  await see('review-leave');
  await approve();
  await until(page, '2 of 4');
  await see('review-undo');
  await press(page, 'Skip');
  await press(page, 'View PDF');
  await page.locator('[data-drawn]').first().waitFor();
  await see('review-pdf');
  await approve();
  await office.decideElsewhere({id: third});
  await approve();
  await until(page, '1 not applied');
  await see('review-summary');
}

async function asking({page, office, see}) {
  const [first, second] = await route(office, [{}, {}]);
  const ask = async () => {
    await field(page, 'Question').fill(ARABIC_COMMENT);
    await press(page, 'Send question');
    await until(page, 'Your question is saved');
  };
  await signIn(page);
  await open(page, 'DOC-1');
  await setOffline(page, office, true);
  await press(page, 'Ask');
  await field(page, 'Question').fill('Which project is this for?');
  await see('ask-sheet');
  await ask();
  await see('question-queued');
  await setOffline(page, office, false);
  await until(page, 'Question from');
  await see('question-waiting');
  await office.answerQuestion({id: first, text: 'The harbour extension.'});
  await until(page, 'The harbour extension.');
  await see('question-answered');
  await press(page, 'Back');
  await open(page, 'DOC-2');
  await setOffline(page, office, true);
  await press(page, 'Ask');
  await ask();
  await press(page, 'Back');
  await office.withdrawDocument({id: second});
  await setOffline(page, office, false);
  await until(page, 'was not posted');
  await see('question-refused');
}

module.exports = {asking, reviewing};
