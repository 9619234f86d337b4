import {Notice} from '@companion/ui';
import {describeFailure} from '../network/describeFailure';
import type {Failure} from '../network/failure';

/** Says why an action failed, if it did. */
export function FailureNotice({failure}: {failure?: Failure}) {
  return failure ? (
    <Notice announced tone="danger" message={describeFailure(failure)} />
  ) : null;
}
