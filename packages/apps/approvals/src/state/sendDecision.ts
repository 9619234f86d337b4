import {routes} from '@companion/contract';
import {
  failureOf,
  selectEmployee,
  type AppThunk,
  type Failure,
} from '@companion/core';
import {clampItem} from '../api/clampItem';
import {approvalDetail} from '../api/resources';
import type {Decision} from './decision';
import {
  recordAnswer,
  recordFromItem,
  refusalOf,
  showsDecision,
} from './decisionResults';
import {selectItem} from './latestItems';

// Asking for the item again would get the same answer.
const LASTING_FAILURES = [
  'refused',
  'malformed',
  'replyTooLarge',
  'notOffered',
];

/** The item as the ERP has it now, or else the latest that any list has shown, and why. */
const lookUp =
  ({
    itemId,
    item,
  }: Decision): AppThunk<
    Promise<{item: Decision['item']; failure?: Failure}>
  > =>
  async (dispatch, getState) => {
    const failure = await dispatch(
      approvalDetail.refetchIfStale(itemId, {force: true}),
    );
    return {item: selectItem(getState(), itemId) ?? item, failure};
  };

/** The ERP accepted it, but its answer does not show the item as decided. */
const recordUnclearAnswer =
  (decision: Decision): AppThunk<Promise<void>> =>
  async dispatch => {
    const {item} = await dispatch(lookUp(decision));
    if (!dispatch(recordFromItem(decision, item)) && !decision.answer) {
      dispatch(recordAnswer(decision));
    }
  };

/** Resolves to a failure if the outcome cannot be told yet. */
const recordRefusal =
  (
    decision: Decision,
    failure: Extract<Failure, {kind: 'refused'}>,
    isRepeat: boolean,
  ): AppThunk<Promise<Failure | undefined>> =>
  async (dispatch, getState) => {
    const refusal = refusalOf(failure);
    const given = failure.problem.item && clampItem(failure.problem.item);
    const found =
      !given && (isRepeat || refusal.cause === 'alreadyDecided')
        ? await dispatch(lookUp(decision))
        : undefined;
    const item = given ?? found?.item;
    // This attempt was refused, but an earlier one may have been applied.
    const isInDoubt = isRepeat && refusal.cause === 'refused';
    if (
      isInDoubt &&
      item &&
      showsDecision(item, decision, selectEmployee(getState()))
    ) {
      dispatch(recordFromItem(decision, item));
    } else if (
      isInDoubt &&
      found?.failure &&
      !LASTING_FAILURES.includes(found.failure.kind)
    ) {
      return found.failure;
    } else {
      const isNews = given || item?.status !== 'pending';
      dispatch(recordAnswer(decision, isNews ? item : undefined, refusal));
    }
    return undefined;
  };

/** One attempt, always with the same body. Resolves to the failure if it has to be tried again. */
export const sendDecision =
  (
    decision: Decision,
    isRepeat: boolean,
  ): AppThunk<Promise<Failure | undefined>> =>
  async (dispatch, _, {client}) => {
    const {itemId: id, clientId, action, comment, version, answer} = decision;
    // Only a Pending list that lags behind has put it in doubt, and no reply here can add to that.
    const isConfirmed = answer?.item && answer.item.status !== 'pending';
    try {
      const item = clampItem(
        await client.call(routes.decide, {
          params: {id},
          body: {clientId, action, comment, version},
        }),
      );
      if (item.status === 'pending') {
        await dispatch(recordUnclearAnswer(decision));
      } else if (!isConfirmed) {
        dispatch(recordAnswer(decision, item));
      }
      return undefined;
    } catch (error) {
      const failure = failureOf(error);
      if (isConfirmed) {
        return failure;
      }
      switch (failure.kind) {
        case 'refused':
          return dispatch(recordRefusal(decision, failure, isRepeat));
        case 'malformed':
        case 'replyTooLarge':
          await dispatch(recordUnclearAnswer(decision));
          return undefined;
        case 'httpError': {
          const {item} = await dispatch(lookUp(decision));
          return dispatch(recordFromItem(decision, item)) ? undefined : failure;
        }
        default:
          return failure;
      }
    }
  };
