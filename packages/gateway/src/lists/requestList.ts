import {type FiledRequest, requestSearchTexts} from '@companion/contract';
import {
  decidedAlert,
  fileUrisOf,
  questionAlert,
  remindAfter,
} from '@companion/server';
import type {ErpRequest, RequestParts} from '../adapters/Adapter';
import {attachmentUrl, uploadIdIn} from '../files/addresses';
import type {Caller} from '../Gateway';
import {type List, newMessagesIn, skipWaiting} from './List';

/** The files that the app sent with a request, by line. */
export type SentFiles = Array<{uri: string; name: string} | null>;

type Uri = string | null | undefined;

function withUris(request: FiledRequest, change: (uri: Uri) => Uri) {
  if (request.kind === 'leave') {
    const attachmentUri = change(request.payload.attachmentUri);
    return {...request, payload: {...request.payload, attachmentUri}};
  }
  if (request.kind === 'expense') {
    const lines = request.payload.lines.map(line => ({
      ...line,
      receiptUri: change(line.receiptUri),
    }));
    return {...request, payload: {...request.payload, lines}};
  }
  return request;
}

/** A file keeps the `uri` that the app sent it under, which outlasts the ERP's copy. */
function complete(
  caller: Caller,
  request: ErpRequest,
  sent?: {localId: string; files: SentFiles},
): FiledRequest {
  const fileIds = fileUrisOf({...request, attachments: []});
  const attachments = request.attachments.map(file => {
    const url = attachmentUrl(caller, 'requests', request.id, file.id);
    const original = sent?.files[fileIds.indexOf(file.id)];
    return {
      ...file,
      url,
      uri: original?.name === file.name ? original.uri : url,
    };
  });
  return withUris(
    {
      ...request,
      localId: sent?.localId ?? request.localId,
      remindAfter: remindAfter(request.messages ?? []),
      attachments,
    },
    fileId => attachments.find(({id}) => id === fileId)?.uri,
  );
}

export const requestList: List<FiledRequest & RequestParts> = {
  name: 'requests',

  async read(caller, ids) {
    const {found, withdrawnIds} = await caller.erp.readRequests(ids);
    const submissions = await caller.db
      .selectFrom('intents')
      .select(['documentId', 'key', 'checkpoint'])
      .where('accountId', '=', caller.account.id)
      .where('kind', '=', 'submission')
      .where('documentId', 'in', ids)
      .execute();
    const sent = new Map(
      submissions.map(({documentId, key, checkpoint}) => [
        documentId,
        {localId: key, files: checkpoint as SentFiles},
      ]),
    );
    return {
      found: found.map(one => complete(caller, one, sent.get(one.id))),
      withdrawnIds,
    };
  },

  columnsOf: request => ({
    sortedAt: request.submittedAt,
    startedAt: request.submittedAt,
    kind: request.kind,
    isOpen: request.status === 'pending' || Boolean(request.actions?.length),
    searchTexts: requestSearchTexts(request),
  }),

  asWithdrawn: (request, at) =>
    withUris(
      {
        ...request,
        status: 'withdrawn',
        withdrawnAt: request.withdrawnAt ?? at,
        steps: skipWaiting(request.steps),
        actions: [],
        dueAt: null,
        attachments: request.attachments?.filter(({uri}) => uploadIdIn(uri)),
      },
      uri => (uploadIdIn(uri) ? uri : null),
    ),

  alertsOf(request, earlier, isRecent) {
    const {status, decidedAt, steps, kind: requestKind} = request;
    if (status === 'pending') {
      return newMessagesIn(request, earlier, isRecent)
        .filter(({kind}) => kind === 'question')
        .map(message => ({
          event: `message ${message.id}`,
          content: questionAlert(request, message),
          requestKind,
        }));
    }
    const isNew = earlier ? earlier.status !== status : isRecent(decidedAt);
    const event = `${status} ${decidedAt}`;
    // What needs no approval is no news to whoever filed it.
    const hadApprover = steps.some(step => step.decidedAt);
    return isNew && hadApprover && status !== 'withdrawn'
      ? [{event, content: decidedAlert(request), requestKind}]
      : [];
  },
};

/** The gateway's address may have changed since the request was read. */
export const asRequest = (caller: Caller, request: FiledRequest) => ({
  ...request,
  attachments: request.attachments?.map(file => ({
    ...file,
    url: attachmentUrl(caller, 'requests', request.id, file.id),
  })),
});
