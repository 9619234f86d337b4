import type {FileContent} from '@companion/server';
import type {ErpAttachment} from '../adapters/Adapter';
import type {Caller} from '../Gateway';
import {approvalList} from '../lists/approvalList';
import {refresh} from '../lists/refresh';
import {requestList} from '../lists/requestList';
import {requestFileIn} from './addresses';
import {readUploaded} from './uploads';

const fromErp = async (
  {erp}: Caller,
  file?: ErpAttachment,
): Promise<FileContent | undefined> =>
  file && {...file, bytes: await erp.readAttachment(file.id)};

export async function readApprovalFile(
  caller: Caller,
  itemId: string,
  fileId: string,
) {
  const [item] = await refresh(caller, approvalList, [itemId]);
  return fromErp(
    caller,
    item?.attachments.find(({id}) => id === fileId),
  );
}

export async function readRequestFile(
  caller: Caller,
  requestId: string,
  fileId: string,
) {
  const [request] = await refresh(caller, requestList, [requestId]);
  const file = request?.attachments?.find(({id}) => id === fileId);
  // The ERP may have deleted a withdrawn request, and its files with it.
  const kept =
    request?.status === 'withdrawn' && (await readUploaded(caller, file?.uri));
  return kept || fromErp(caller, file);
}

/** A submission names an upload, or a file of one of the employee's earlier requests. */
export function readSubmittedFile(caller: Caller, uri: string) {
  const earlier = requestFileIn(uri);
  return earlier
    ? readRequestFile(caller, earlier.requestId, earlier.fileId)
    : readUploaded(caller, uri);
}
