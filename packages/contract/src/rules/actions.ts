import type {ApprovalItem, ItemAction} from '../wire/approvals';
import type {FiledRequest, RequestAction} from '../wire/requests';

export const itemAllows = (
  {status, actions}: Pick<ApprovalItem, 'status' | 'actions'>,
  action: ItemAction,
) =>
  status === 'pending' && (actions ?? ['approve', 'reject']).includes(action);

export const requestAllows = (
  {status, actions}: Pick<FiledRequest, 'status' | 'actions'>,
  action: RequestAction,
) => (actions ?? (status === 'pending' ? ['withdraw'] : [])).includes(action);

/** Rejected, or a claim that has ended with some lines rejected, and not yet resubmitted. */
export const canResubmit = ({
  kind,
  status,
  payload,
  nextRequestId,
}: FiledRequest) =>
  !nextRequestId &&
  (status === 'rejected' ||
    (status === 'approved' &&
      kind === 'expense' &&
      payload.lines.some(line => line.status === 'rejected')));
