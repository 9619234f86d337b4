import {
  currentSteps,
  type ApprovalItem,
  type ApprovalStep,
  type Employee,
} from '@companion/contract';

export type Approver = Pick<Employee, 'id' | 'displayName'>;

export const isStepOf = (user: Approver, step: ApprovalStep) =>
  step.approverId
    ? step.approverId === user.id
    : step.approverName === user.displayName;

/** The step that the item's own status comes from. Of several decided at once, the user's. */
export function decidingStep(
  {steps, status, decidedAt}: ApprovalItem,
  user: Approver,
) {
  const candidates = steps.filter(
    step =>
      step.status === status &&
      Date.parse(step.decidedAt ?? '') === Date.parse(decidedAt ?? ''),
  );
  return candidates.find(step => isStepOf(user, step)) ?? candidates[0];
}

const waitingSteps = ({steps, documentStatus}: ApprovalItem) =>
  currentSteps(steps, documentStatus);

export const routedLater = (item: ApprovalItem, than: ApprovalItem) =>
  item.routedAt !== than.routedAt &&
  Date.parse(item.routedAt) > Date.parse(than.routedAt);

/** Whether the item has come round to the user again since they reviewed it. */
export function isNewTurn(
  reviewed: ApprovalItem,
  item: ApprovalItem,
  user: Approver,
) {
  const ownOrders = reviewed.steps
    .filter(step => step.status === 'waiting' && isStepOf(user, step))
    .map(({order}) => order);
  const decidedOrder =
    ownOrders.length > 0
      ? Math.min(...ownOrders)
      : (waitingSteps(reviewed)[0]?.order ?? Infinity);
  return (
    item.status === 'pending' &&
    (routedLater(item, reviewed) ||
      waitingSteps(item).some(
        step => step.order > decidedOrder && isStepOf(user, step),
      ))
  );
}
