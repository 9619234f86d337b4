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

/** The item as the ERP has it now, or else the latest that any list has shown. */
const lookUp =
  ({itemId, item}: Decision): AppThunk<Promise<Decision['item']>> =>
  async (dispatch, getState) => {
    await dispatch(approvalDetail.refetchIfStale(itemId, {force: true}));
    return selectItem(getState(), itemId) ?? item;
  };

/** The ERP accepted it, but its answer does not show the item as decided. */
const recordUnclearAnswer =
  (decision: Decision): AppThunk<Promise<void>> =>
  async dispatch => {
    const item = await dispatch(lookUp(decision));
    if (!dispatch(recordFromItem(decision, item)) && !decision.answer) {
      dispatch(recordAnswer(decision));
    }
  };

const recordRefusal =
  (
    decision: Decision,
    failure: Extract<Failure, {kind: 'refused'}>,
    isRepeat: boolean,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const refusal = refusalOf(failure);
    const given = failure.problem.item && clampItem(failure.problem.item);
    const item =
      given ??
      (isRepeat || refusal.cause === 'alreadyDecided'
        ? await dispatch(lookUp(decision))
        : undefined);
    // This attempt was refused, but an earlier one may have been applied.
    if (
      isRepeat &&
      refusal.cause === 'refused' &&
      item &&
      showsDecision(item, decision, selectEmployee(getState()))
    ) {
      dispatch(recordFromItem(decision, item));
    } else {
      const isNews = given || item?.status !== 'pending';
      dispatch(recordAnswer(decision, isNews ? item : undefined, refusal));
    }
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
          await dispatch(recordRefusal(decision, failure, isRepeat));
          return undefined;
        case 'malformed':
        case 'replyTooLarge':
          await dispatch(recordUnclearAnswer(decision));
          return undefined;
        case 'httpError': {
          const item = await dispatch(lookUp(decision));
          return dispatch(recordFromItem(decision, item)) ? undefined : failure;
        }
        default:
          return failure;
      }
    }
  };
