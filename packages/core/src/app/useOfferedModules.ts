import {shallowEqual} from 'react-redux';
import {useAppSelector, useServices, useSession} from '../session/hooks';
import {selectIsOffered} from '../session/profileSlice';

/** The modules that the server has a use for, and any that still holds unsent work. */
export function useOfferedModules() {
  const {modules} = useSession();
  const services = useServices();
  return useAppSelector(
    state =>
      modules.filter(
        ({features, listUnsent}) =>
          selectIsOffered(state, features) ||
          listUnsent?.(services).some(({count}) => count > 0),
      ),
    shallowEqual,
  );
}
