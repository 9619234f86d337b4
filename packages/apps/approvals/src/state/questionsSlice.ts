import {openQuestion, type ApprovalItem} from '@companion/contract';
import {defineUnsentRecords, type RootState} from '@companion/core';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';
import {selectItem} from './latestItems';

const questionSchema = z.object({
  itemId: z.string(),
  docNumber: z.string(),
  clientId: z.string(),
  text: z.string(),
  /** Once true, the ERP may have it. */
  attempted: z.boolean(),
  /** Why the ERP did not post it. It then waits to be dismissed or asked again. */
  refusal: z.string().optional(),
});
/** A question to a requester, from Send until the ERP has it. At most one for each item. */
export type Question = z.infer<typeof questionSchema>;

export const storedQuestions = defineUnsentRecords('question', questionSchema);

declare module '@companion/core' {
  interface RootState {
    questions: Question[];
  }
}

const without = (questions: Question[], id: string) =>
  questions.filter(({itemId}) => itemId !== id);

export const questionsSlice = createSlice({
  name: 'questions',
  initialState: [] as Question[],
  reducers: {
    loaded: (_, {payload}: PayloadAction<Question[]>) => payload,
    stored: (questions, {payload}: PayloadAction<Question>) => [
      ...without(questions, payload.itemId),
      payload,
    ],
    removed: (questions, {payload}: PayloadAction<string>) =>
      without(questions, payload),
  },
});

export const isRefusedQuestion = ({refusal}: Question) => refusal !== undefined;

export const showsQuestion = (item: ApprovalItem, {clientId}: Question) =>
  Boolean(item.messages?.some(message => message.clientId === clientId));

export const selectQuestion = (state: RootState, id: string) =>
  state.questions.find(({itemId}) => itemId === id);

/** Refused, or tried so often that the user may give up. */
export const selectFailedQuestions = createSelector(
  [
    (state: RootState) => state.questions,
    (state: RootState) => state.outbox.stuck,
  ],
  (questions, stuck) =>
    questions.filter(
      one => isRefusedQuestion(one) || stuck.includes(one.clientId),
    ),
);

/** On its way, and not yet among the item's own messages. */
export function selectQueuedQuestion(state: RootState, id: string) {
  const question = selectQuestion(state, id);
  if (!question || isRefusedQuestion(question)) {
    return undefined;
  }
  const item = selectItem(state, id);
  return item && showsQuestion(item, question) ? undefined : question;
}

/** A question is queued, or posted with no answer since. */
export function selectIsWaitingForAnswer(state: RootState, id: string) {
  const item = selectItem(state, id);
  return (
    item?.status === 'pending' &&
    Boolean(selectQueuedQuestion(state, id) ?? openQuestion(item.messages))
  );
}
