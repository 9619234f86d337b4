import {hasFeature, type RequestKind} from '@companion/contract';
import {selectEmployee, shallowEqualResult} from '@companion/core';
import {createSelector} from '@reduxjs/toolkit';
import {eform} from './eform';
import {expense} from './expense';
import type {Kind} from './Kind';
import {leave} from './leave';
import {leaveCancellation} from './leave-cancellation';
import {returnToWork} from './return-to-work';

/** In the order in which they are offered. */
export const KINDS: Record<RequestKind, Kind> = {
  leave,
  returnToWork,
  eform,
  expense,
  leaveCancellation,
};

export const selectOfferedKinds = createSelector(
  selectEmployee,
  employee =>
    Object.values(KINDS).filter(({name}) => hasFeature(employee, name)),
  shallowEqualResult,
);

/** Those that can be started from nothing. */
export const selectNewKinds = createSelector(selectOfferedKinds, kinds =>
  kinds.filter(({blank}) => blank),
);
