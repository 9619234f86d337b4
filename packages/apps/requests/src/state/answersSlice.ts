import {defineUnsentRecords, type RootState} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';

/** An answer to an approver's question, from its first letter until the ERP has it. */
const answerSchema = z.object({
  requestId: z.string(),
  text: z.string(),
  /** Given each time that it is queued. */
  clientId: z.uuid().optional(),
  /** It goes by itself, and can no longer be edited. */
  isQueued: z.boolean().optional(),
  /** It may have arrived. */
  wasAttempted: z.boolean().optional(),
  sendError: z.string().optional(),
});
export type UnsentAnswer = z.infer<typeof answerSchema>;

export const storedAnswers = defineUnsentRecords('answer', answerSchema);

// A list, because the ERP's ids can be any text.
type AnswersState = UnsentAnswer[];

declare module '@companion/core' {
  interface RootState {
    answers: AnswersState;
  }
}

const without = (answers: AnswersState, id: string) =>
  answers.filter(({requestId}) => requestId !== id);

export const answersSlice = createSlice({
  name: 'answers',
  initialState: [] as AnswersState,
  reducers: {
    loaded: (_, {payload}: PayloadAction<AnswersState>) => payload,
    changed: (answers, {payload}: PayloadAction<UnsentAnswer>) => [
      ...without(answers, payload.requestId),
      payload,
    ],
    removed: (answers, {payload}: PayloadAction<string>) =>
      without(answers, payload),
  },
});

export const selectAnswer = (state: RootState, id: string) =>
  state.answers.find(({requestId}) => requestId === id);
