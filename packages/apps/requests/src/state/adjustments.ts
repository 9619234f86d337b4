import {readStored, tryToStore, type Services} from '@companion/core';
import * as z from 'zod';

// An adjustment says how the ERP filed a request differently from how it was sent.
const keyOf = (requestId: string) => `adjustment/${requestId}`;

export const saveAdjustment = (
  {stores}: Services,
  requestId: string,
  adjustment: string,
) => tryToStore(stores.notes, keyOf(requestId), adjustment);

export const loadAdjustment = ({stores}: Services, requestId: string) =>
  readStored(stores.notes, keyOf(requestId), z.string());
