import type {RequestKind} from '@companion/contract';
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

export const KIND_NAMES = Object.values(KINDS).map(({name}) => name);
