import type {
  FiledRequest,
  Message,
  QuestionBody,
  RequesterMessageBody,
} from '@companion/contract';
import {checkQuestion, checkRequesterMessage} from '@companion/server';
import type {ErpApproval, Note} from '../adapters/Adapter';
import type {Caller} from '../Gateway';
import {approvalList, asItem} from '../lists/approvalList';
import type {Content, List} from '../lists/List';
import {readFresh} from '../lists/refresh';
import {requestList} from '../lists/requestList';
import type {Attempt, Operation} from './intents';

async function postMessage<
  Document extends Content & {messages?: Message[] | null},
>(
  caller: Caller,
  list: List<Document>,
  {documentId, body, write}: Attempt<QuestionBody, true>,
  kind: Note['kind'],
  check: (document: Document) => void,
) {
  const before = await readFresh(caller, list, documentId);
  if (before.messages?.some(({clientId}) => clientId === body.clientId)) {
    return before;
  }
  check(before);
  const note = {kind, key: body.clientId, text: body.text.trim()};
  await write(true, () => caller.erp.postNote(documentId, note));
  return readFresh(caller, list, documentId);
}

export const question: Operation<QuestionBody, true, ErpApproval> = {
  kind: 'question',
  list: approvalList,
  run: (caller, attempt) =>
    postMessage(caller, approvalList, attempt, 'question', item =>
      checkQuestion(asItem(caller, item), attempt.body.text),
    ),
};

export const requesterMessage: Operation<
  RequesterMessageBody,
  true,
  FiledRequest
> = {
  kind: 'message',
  list: requestList,
  run: (caller, attempt) =>
    postMessage(caller, requestList, attempt, attempt.body.kind, request =>
      checkRequesterMessage(request, attempt.body, Date.now()),
    ),
};
