import {
  type ApprovalItem,
  commentProblem,
  type DecisionBody,
  type FiledRequest,
  type ItemAction,
  itemAllows,
  MAX_COMMENT_LENGTH,
  MAX_SEARCH_LENGTH,
  type Message,
  messageProblem,
  MIN_SEARCH_LENGTH,
  openQuestion,
  REASONS,
  REMINDER_INTERVAL_HOURS,
  type RequesterMessageBody,
  textLength,
} from '@companion/contract';
import {Refusal} from './refusal';

const HOUR = 3_600_000;

export function checkSearch(q: string) {
  const length = textLength(q);
  if (length < MIN_SEARCH_LENGTH || length > MAX_SEARCH_LENGTH) {
    throw new Refusal(
      400,
      'badSearch',
      `A search has ${MIN_SEARCH_LENGTH} to ${MAX_SEARCH_LENGTH} characters.`,
    );
  }
}

function checkText(problem: string | undefined, ifBlank: string) {
  if (problem) {
    const tooLong = `It can have at most ${MAX_COMMENT_LENGTH} characters.`;
    throw new Refusal(422, problem, problem === 'required' ? ifBlank : tooLong);
  }
}

function checkOpen(item: ApprovalItem, action: ItemAction) {
  if (item.status === 'withdrawn') {
    throw new Refusal(409, REASONS.withdrawn, 'The requester withdrew it.', {
      item,
    });
  }
  if (item.status !== 'pending') {
    throw new Refusal(409, REASONS.alreadyDecided, 'It is already decided.', {
      item,
    });
  }
  if (!itemAllows(item, action)) {
    throw new Refusal(403, 'notAllowed', 'The ERP does not let you do that.');
  }
}

/** Throws unless the decision can be applied to the item as it is now. */
export function checkDecision(
  item: ApprovalItem,
  {action, comment, version}: DecisionBody,
) {
  checkOpen(item, action);
  if (version !== item.version) {
    throw new Refusal(
      409,
      REASONS.changed,
      'It changed after it was reviewed.',
      {item},
    );
  }
  checkText(commentProblem(action, comment), 'A rejection needs a comment.');
}

export function checkQuestion(item: ApprovalItem, text: string) {
  checkOpen(item, 'ask');
  checkText(messageProblem('question', text), 'The question is empty.');
}

/** When the next reminder may be sent, if one has been. */
export function remindAfter(messages: readonly Message[]) {
  const last = messages.findLast(({kind}) => kind === 'reminder');
  return (
    last &&
    new Date(
      Date.parse(last.sentAt) + REMINDER_INTERVAL_HOURS * HOUR,
    ).toISOString()
  );
}

export function checkRequesterMessage(
  request: FiledRequest,
  {kind, text}: RequesterMessageBody,
  now: number,
) {
  const {status, messages} = request;
  if (status !== 'pending') {
    const reason =
      status === 'withdrawn' ? REASONS.withdrawn : REASONS.alreadyDecided;
    throw new Refusal(409, reason, `It is already ${status}.`, {request});
  }
  if (kind === 'answer' && !openQuestion(messages)) {
    throw new Refusal(
      422,
      'noQuestion',
      'No question is waiting for an answer.',
      {request},
    );
  }
  if (
    kind === 'reminder' &&
    now < Date.parse(remindAfter(messages ?? []) ?? '')
  ) {
    throw new Refusal(422, 'tooSoon', 'You can send one reminder a day.', {
      request,
    });
  }
  checkText(messageProblem(kind, text), 'The answer is empty.');
}
