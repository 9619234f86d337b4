import type {AppDispatch, AppThunk, RootState, Services} from './store';

/** A thunk that returns one object for each sign-in, for timers and transfers that cannot sit in the store. */
export function perSession<Value>(
  create: (
    dispatch: AppDispatch,
    getState: () => RootState,
    services: Services,
  ) => Value,
): AppThunk<Value> {
  const created = new WeakMap<Services, Value>();
  return (dispatch, getState, services) => {
    const value = created.get(services) ?? create(dispatch, getState, services);
    created.set(services, value);
    return value;
  };
}
