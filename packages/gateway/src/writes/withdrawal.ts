import {type FiledRequest, REASONS, requestAllows} from '@companion/contract';
import {Refusal} from '@companion/server';
import type {Caller} from '../Gateway';
import {readFresh} from '../lists/refresh';
import {requestList} from '../lists/requestList';
import {intentOn, type Operation} from './intents';

function isWithdrawn(request: FiledRequest) {
  const {status} = request;
  if (status !== 'pending' && status !== 'withdrawn') {
    throw new Refusal(409, REASONS.alreadyDecided, `It is already ${status}.`, {
      request,
    });
  }
  return status === 'withdrawn';
}

export async function withdrawalIntent(caller: Caller, id: string) {
  const {approvalIds} = await readFresh(caller, requestList, id);
  return intentOn(id, id, null, approvalIds);
}

export const withdrawal: Operation<null, true, FiledRequest> = {
  kind: 'withdrawal',
  list: requestList,
  // The ERP's own pages can submit a withdrawn request again.
  isRepeatable: true,
  async run(caller, {documentId, write}) {
    const read = () => readFresh(caller, requestList, documentId);
    let request = await read();
    if (!isWithdrawn(request) && requestAllows(request, 'withdraw')) {
      await write(true, () => caller.erp.withdraw(documentId));
      request = await read();
    }
    if (!isWithdrawn(request)) {
      throw new Refusal(
        422,
        'notWithdrawn',
        `${caller.adapter.erpName} does not let you withdraw this request.`,
        {request},
      );
    }
    return request;
  },
};
