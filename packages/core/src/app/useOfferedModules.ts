import {shallowEqual} from 'react-redux';
import {useAppSelector, useSession} from '../session/hooks';
import {selectIsOffered} from '../session/profileSlice';

/** The modules that the server has a use for, and any that still holds unsent work. */
export function useOfferedModules() {
  const {modules} = useSession();
  return useAppSelector(
    state =>
      modules.filter(
        ({features, selectUnsent}) =>
          selectIsOffered(state, features) || selectUnsent?.(state),
      ),
    shallowEqual,
  );
}
