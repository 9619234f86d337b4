import type {ApprovalStep, Status} from '../wire/approvals';

/** Whose turn it is. Once a document has ended, its waiting steps were never reached. */
export function currentStep<
  Step extends Pick<ApprovalStep, 'order' | 'status'>,
>(steps: readonly Step[], documentStatus: Status): Step | undefined {
  return documentStatus === 'pending'
    ? steps
        .filter(step => step.status === 'waiting')
        .sort((one, other) => one.order - other.order)[0]
    : undefined;
}
