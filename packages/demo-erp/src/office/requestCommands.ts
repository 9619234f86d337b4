import {currentStep} from '@companion/contract';
import {found} from '@companion/server';
import {ACCOUNT_NAMES} from '../erp/accounts';
import {statusAfter} from '../erp/documents';
import {postMessage} from '../erp/messages';
import {requestOf} from '../erp/requests';
import {decideStep, workflowOfRequest} from '../erp/workflow';
import type {World} from '../erp/world';
import type {Parsed} from './commands';

function findRequest(world: World, id: string) {
  const account = found(
    ACCOUNT_NAMES.find(name => world.desks[name].requests.has(id)),
    'request',
  );
  return {account, request: requestOf(world, account, id)};
}

export const requestCommands = (world: World) => ({
  request: ({id}: Parsed<'request'>) => findRequest(world, id).request,
  decideRequest({
    id,
    action,
    comment,
    steps,
    rejectLines,
  }: Parsed<'decideRequest'>) {
    const {account, request} = findRequest(world, id);
    if (rejectLines && request.kind === 'expense') {
      request.payload.lines = request.payload.lines.map((line, index) =>
        rejectLines.includes(index + 1)
          ? {...line, status: 'rejected', comment}
          : {...line, status: 'approved'},
      );
    }
    const workflow = workflowOfRequest(world, account, request);
    do {
      decideStep(world, workflow, {status: statusAfter(action), comment});
    } while (steps === 'all' && request.status === 'pending');
    return request;
  },
  askRequester({id, text}: Parsed<'askRequester'>) {
    const {account, request} = findRequest(world, id);
    const holder = found(
      currentStep(request.steps, request.status),
      'approver',
    );
    postMessage(world, workflowOfRequest(world, account, request), {
      kind: 'question',
      authorName: holder.approverName,
      text,
    });
    return request;
  },
});
