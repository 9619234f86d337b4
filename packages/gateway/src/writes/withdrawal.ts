import {type FiledRequest, REASONS, requestAllows} from '@companion/contract';
import {Refusal} from '@companion/server';
import {readFresh} from '../lists/refresh';
import {requestList} from '../lists/requestList';
import type {Operation} from './intents';

function isWithdrawn(request: FiledRequest) {
  const {status} = request;
  if (status !== 'pending' && status !== 'withdrawn') {
    throw new Refusal(409, REASONS.alreadyDecided, `It is already ${status}.`, {
      request,
    });
  }
  return status === 'withdrawn';
}

export const withdrawal: Operation<null, true, FiledRequest> = {
  kind: 'withdrawal',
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
