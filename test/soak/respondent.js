import {
  certainlyNotApplied,
  failureOf,
  selectHasFeature,
} from '@companion/core';
import {randomUUID} from 'node:crypto';
import {
  discardAnswer,
  queueAnswer,
  typeAnswer,
} from '../../packages/apps/requests/src/state/answers';
import {selectAnswer} from '../../packages/apps/requests/src/state/answersSlice';
import {sendReminder} from '../../packages/apps/requests/src/state/replies';
import {FAULTS, pick} from './disruptions';

const DAY = 86_400_000;

/** The requester's answers to questions, and their reminders. */
export function respondent(run) {
  const {office, inApp} = run;
  /** By text, which is different for each. */
  const answers = new Map();
  const reminders = [];
  const posts = like =>
    office
      .ledger()
      .messages.filter(message =>
        Object.keys(like).every(key => message[key] === like[key]),
      );
  const pendingRequest = which =>
    pick(
      office
        .state()
        .pendingRequests.filter(({account}) => account === 'approver'),
      which,
    );

  run.observers.push(state => {
    for (const {text, isQueued, wasAttempted} of state.answers) {
      // The screen says of both that they were not sent.
      if (!isQueued || !wasAttempted) {
        expect(posts({text})).toEqual([]);
      }
    }
  });

  const steps = {
    answer: [
      4,
      inApp(async ({dispatch, getState}, which, odds) => {
        const id = pendingRequest(which)?.id;
        if (!id || selectAnswer(getState(), id)) {
          return;
        }
        // Otherwise the question has gone, or was answered elsewhere.
        if (odds % 5 > 0 && selectHasFeature(getState(), 'messages')) {
          office.askRequester({id, text: 'Why?'});
        }
        const text = `Answer ${answers.size}`;
        const answer = {id};
        answers.set(text, answer);
        await dispatch(typeAnswer(id, text)).catch(() => {});
        const send = () =>
          dispatch(queueAnswer(id)).then(
            () => true,
            () => false,
          );
        const stored = await Promise.all(
          Array.from({length: 1 + (odds % 2)}, send),
        );
        answer.isOwed = stored.every(Boolean);
      }),
    ],
    discardAnswer: [
      1,
      inApp(async ({dispatch, getState}, which) => {
        const answer = pick(getState().answers, which);
        if (answer && !answer.isQueued) {
          answers.get(answer.text).isOwed = false;
          await dispatch(discardAnswer(answer.requestId)).catch(() => {});
        }
      }),
    ],
    remind: [
      2,
      inApp(({dispatch}, which) => {
        const id = pendingRequest(which)?.id;
        if (id) {
          const reminder = {clientId: randomUUID()};
          reminders.push(reminder);
          dispatch(sendReminder(id, reminder.clientId)).then(
            () => (reminder.shownCount = 1),
            error =>
              certainlyNotApplied(failureOf(error)) &&
              (reminder.shownCount = 0),
          );
        }
      }),
    ],
    messageFault: [
      2,
      (_, which) =>
        office.addFault({route: 'postRequestMessage', ...pick(FAULTS, which)}),
    ],
  };

  function check(tally) {
    const left = run.workspace.getState().answers;
    expect(left.filter(({isQueued}) => isQueued)).toEqual([]);
    for (const [text, {id, isOwed}] of answers) {
      const posted = posts({text, refId: id}).length;
      const givenBack = left.filter(answer => answer.text === text).length;
      // Posted once, or back in its field: never both, and never neither.
      expect(isOwed ? [1] : [0, 1]).toContain(posted + givenBack);
      tally('answers posted', posted);
      tally('answers given back', givenBack);
    }
    for (const {clientId, shownCount} of reminders) {
      const posted = posts({clientId}).length;
      expect(shownCount === undefined ? [0, 1] : [shownCount]).toContain(
        posted,
      );
      tally('reminders posted', posted);
    }
    for (const id of new Set(
      posts({kind: 'reminder'}).map(({refId}) => refId),
    )) {
      const times = office
        .request({id})
        .messages.filter(({kind}) => kind === 'reminder')
        .map(({sentAt}) => Date.parse(sentAt));
      expect(
        times.filter((time, index) => time - times[index - 1] < DAY),
      ).toEqual([]);
    }
  }

  return {steps, check};
}
