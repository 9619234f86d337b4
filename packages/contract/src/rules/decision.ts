import {MAX_COMMENT_LENGTH} from '../limits';
import type {DecisionAction} from '../wire/approvals';
import {textLength} from './text';

export function commentProblem(action: DecisionAction, comment: string) {
  const length = textLength(comment);
  if (length > MAX_COMMENT_LENGTH) {
    return 'tooLong';
  }
  return action === 'reject' && length === 0 ? 'required' : undefined;
}
