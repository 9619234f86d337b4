import type {Problem} from '@companion/contract';

/** Everything that can go wrong with a call. Plain data, so that it can sit in the store. */
export type Failure =
  // No answer, or none from the ERP. The request may have arrived.
  | {kind: 'offline' | 'timeout'}
  // `retryAt` is the end of its `Retry-After`, by the phone's clock.
  | {kind: 'busy'; retryAt?: number}
  | {kind: 'malformed'}
  | {kind: 'refused'; status: number; problem?: Problem}
  | {kind: 'unauthorized' | 'signedOut'}
  | {kind: Block}
  | {kind: 'untrusted' | 'pinMismatch'}
  | {kind: 'tooLarge'; bytes: number; limit: number}
  | {kind: 'storageFull' | 'cancelled' | 'unexpected'};

/** A 403 that concerns the whole app, not one call. */
export type Block = 'mobileDisabled' | 'accountInactive';

export class ErpError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof ErpError ? error.failure : {kind: 'unexpected'};
