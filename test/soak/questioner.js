import {
  askQuestion,
  discardQuestion,
} from '../../packages/apps/approvals/src/state/questions';
import {isRefusedQuestion} from '../../packages/apps/approvals/src/state/questionsSlice';
import {firstFew, rowsIn} from './approver';
import {pick} from './disruptions';

/** The approver's questions to requesters, on the documents that they also decide. */
export function questioner(run) {
  const {office, inApp} = run;
  /** By text, which is different for each. */
  const asked = new Map();
  const postsOf = wanted =>
    office.ledger().messages.filter(({text}) => text === wanted);

  run.observers.push(({questions}) => {
    for (const question of questions) {
      const {text, attempted} = question;
      const isRefused = isRefusedQuestion(question);
      asked.get(text).wasShownFailed ||= isRefused;
      // The screen says of both that they were not posted.
      if (isRefused || !attempted) {
        expect(postsOf(text)).toEqual([]);
      }
    }
  });

  const steps = {
    ask: [
      3,
      inApp(async ({getState, dispatch}, which, taps) => {
        const item = pick(firstFew(rowsIn(getState())), which);
        const text = `Question ${asked.size}`;
        const entry = {itemId: item?.id};
        asked.set(text, entry);
        const send = () =>
          dispatch(askQuestion(item, text, () => (entry.isOwed = true))).catch(
            () => {},
          );
        await Promise.all(
          item ? Array.from({length: 1 + (taps % 2)}, send) : [],
        );
      }),
    ],
    discardQuestion: [
      1,
      inApp(async ({getState, dispatch}, which) => {
        const question = pick(getState().questions, which);
        if (question && (isRefusedQuestion(question) || !question.attempted)) {
          await dispatch(discardQuestion(question)).catch(() => {});
          asked.get(question.text).isOwed = getState().questions.some(
            ({clientId}) => clientId === question.clientId,
          );
        }
      }),
    ],
  };

  function check(tally) {
    for (const [text, {itemId, isOwed, wasShownFailed}] of asked) {
      const posts = postsOf(text);
      expect(posts).toMatchObject(
        isOwed && !wasShownFailed ? [{text, refId: itemId}] : [],
      );
      tally('questions posted', posts.length);
      tally('questions shown as failed', Number(Boolean(wasShownFailed)));
    }
    expect(
      run.workspace.getState().questions.filter(one => !isRefusedQuestion(one)),
    ).toEqual([]);
  }

  return {steps, check};
}
