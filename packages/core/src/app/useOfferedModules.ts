import {shallowEqual} from 'react-redux';
import {useAppSelector, useServices, useSession} from '../session/hooks';
import {selectIsOffered} from '../session/profileSlice';
import {unsentWorkIn} from '../session/signedOutData';

/** The modules that the server has a use for, and any that still holds unsent work. */
export function useOfferedModules() {
  const {modules} = useSession();
  const {stores} = useServices();
  return useAppSelector(
    state =>
      modules.filter(
        module =>
          selectIsOffered(state, module.features) ||
          unsentWorkIn(stores, [module]).length > 0,
      ),
    shallowEqual,
  );
}
