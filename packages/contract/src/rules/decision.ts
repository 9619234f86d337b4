import {MAX_COMMENT_LENGTH} from '../limits';
import type {DecisionAction} from '../wire/approvals';
import {textProblem} from './text';

export const commentProblem = (action: DecisionAction, comment: string) =>
  textProblem(comment, MAX_COMMENT_LENGTH, {required: action === 'reject'});
