import type {ApprovalStep, Status} from '../wire/approvals';

type Step = Pick<ApprovalStep, 'order' | 'status'>;

/** Whose turn it is: all who wait at the lowest `order`. Once a document has ended, its waiting steps were never reached. */
export function currentSteps<Each extends Step>(
  steps: readonly Each[],
  documentStatus: Status,
) {
  const waiting = steps.filter(
    step => documentStatus === 'pending' && step.status === 'waiting',
  );
  const lowest = Math.min(...waiting.map(({order}) => order));
  return waiting.filter(({order}) => order === lowest);
}

/** The first of them. */
export const currentStep = <Each extends Step>(
  steps: readonly Each[],
  documentStatus: Status,
): Each | undefined => currentSteps(steps, documentStatus)[0];
