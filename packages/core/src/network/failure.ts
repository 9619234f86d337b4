import type {Problem} from '@companion/contract';

/** Everything that can go wrong with a call. Plain data, so that it can sit in the store. */
export type Failure =
  // No answer, or none from the ERP. The request may have arrived.
  | {kind: 'offline' | 'timeout'}
  // `retryAt` is the end of its `Retry-After`, by the phone's clock.
  | {kind: 'busy'; retryAt?: number; problem?: Problem}
  // A 2xx whose body is empty or breaks its schema. A write has probably taken effect.
  | {kind: 'malformed'}
  // The ERP's own answer.
  | {kind: 'refused'; status: number; problem: Problem}
  // A 4xx with no problem body, which a proxy may have put in place of the ERP's answer.
  | {kind: 'httpError'; status: number}
  | {kind: 'unauthorized'; problem?: Problem}
  // The session ended while the call was waiting for a token.
  | {kind: 'signedOut'}
  // The server does not offer the route's feature, so it was not called.
  | {kind: 'notOffered'}
  | {kind: 'replyTooLarge'; limit: number}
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

/** Whether this one attempt at a write is known to have had no effect. An earlier attempt still may have. */
export function certainlyNotApplied(failure: Failure) {
  switch (failure.kind) {
    case 'refused':
    case 'mobileDisabled':
    case 'accountInactive':
    case 'signedOut':
    case 'notOffered':
    case 'untrusted':
    case 'pinMismatch':
      return true;
    case 'busy':
    case 'unauthorized':
      return failure.problem !== undefined;
    default:
      return false;
  }
}

/** Whether the call was turned down in a way that sending it again cannot change. */
export const isFinalRefusal = ({kind}: Failure) =>
  kind === 'refused' || kind === 'notOffered';
