import {DateTime} from 'luxon';
import {
  type FiledRequest,
  hasFeature,
  leaveRangeProblem,
  type Submission,
} from '@companion/contract';
import {
  acceptCancellation,
  acceptClaim,
  acceptForm,
  acceptLeave,
  acceptPrevious,
  acceptReturn,
  checkFile,
  fileUrisOf,
  refusalOf,
} from '@companion/server';
import {readSubmittedFile} from '../files/attachments';
import {markUsed} from '../files/uploads';
import type {Caller} from '../Gateway';
import {readFresh, refresh} from '../lists/refresh';
import {requestList, type SentFiles} from '../lists/requestList';
import {offered} from '../offered';
import type {Operation} from './intents';

const readOwn = async (caller: Caller, id: string) =>
  (await refresh(caller, requestList, [id]))[0];

/** The contract's rules, of which an ERP may enforce only some. */
async function checkPayload(caller: Caller, {kind, payload}: Submission) {
  const {erp, account} = caller;
  switch (kind) {
    case 'leave': {
      const problem = leaveRangeProblem(payload);
      if (problem) {
        throw refusalOf(problem);
      }
      const [{items: types}, calendar, booked] = await Promise.all([
        offered(erp.listLeaveTypes?.()),
        offered(erp.getCalendar?.(payload.startDate, payload.endDate)),
        offered(erp.listBookedLeave?.()),
      ]);
      return acceptLeave(payload, {types, calendar, booked});
    }
    case 'returnToWork':
      return acceptReturn(payload, await offered(erp.listBookedLeave?.()));
    case 'leaveCancellation': {
      const today = DateTime.now().setZone(account.timeZone);
      const leave = await readOwn(caller, payload.leaveRequestId);
      return acceptCancellation(payload, leave, today.toFormat('yyyy-MM-dd'));
    }
    case 'eform':
      return acceptForm(payload, await offered(erp.listEFormTemplates?.()));
    case 'expense':
      return acceptClaim(payload, await offered(erp.getExpenseOptions?.()));
  }
}

async function check(caller: Caller, body: Submission) {
  const {account} = caller;
  if (!hasFeature(account, body.kind)) {
    throw refusalOf('kindNotOffered');
  }
  await checkPayload(caller, body);
  if (body.previousRequestId && hasFeature(account, 'resubmission')) {
    acceptPrevious(await readOwn(caller, body.previousRequestId));
  }
  const files: SentFiles = [];
  for (const uri of fileUrisOf(body)) {
    const file = uri ? await readSubmittedFile(caller, uri) : undefined;
    if (uri) {
      const facts = file && {type: file.type, size: file.bytes.length};
      checkFile(body, facts, hasFeature(account, 'pdfReceipts'));
    }
    files.push(uri && file ? {uri, name: file.name} : null);
  }
  return files;
}

/** One at a time for each employee, so that two requests cannot both pass a check of the same balance. */
export const submissionIntent = ({account}: Caller, body: Submission) => ({
  key: body.localId,
  documentId: null,
  lockNames: [`submissions ${account.id}`],
  body,
});

export const submission: Operation<Submission, SentFiles, FiledRequest> = {
  kind: 'submission',
  list: requestList,
  async run(caller, {documentId, body, checkpoint, write, link}) {
    if (documentId) {
      return readFresh(caller, requestList, documentId);
    }
    // A request that is partly filed would fail the checks, by overlapping itself.
    const files = checkpoint ?? (await check(caller, body));
    const readFile = async (uri: string) => {
      const file = await readSubmittedFile(caller, uri);
      if (!file) {
        throw refusalOf('fileMissing');
      }
      return file;
    };
    const id = await write(files, () => caller.erp.submit(body, readFile));
    await markUsed(
      caller,
      files.flatMap(file => file?.uri ?? []),
    );
    await link(id);
    return readFresh(caller, requestList, id);
  },
};
