import {MAX_COMMENT_LENGTH} from '../limits';
import type {Message} from '../wire/messages';
import {textProblem} from './text';

export const messageProblem = (kind: Message['kind'], text: string) =>
  textProblem(text, MAX_COMMENT_LENGTH, {required: kind !== 'reminder'});

/** The latest question, unless an answer has followed it. */
export function openQuestion(messages?: readonly Message[] | null) {
  const last = messages
    ?.filter(({kind}) => kind === 'question' || kind === 'answer')
    .at(-1);
  return last?.kind === 'question' ? last : undefined;
}
