import type {Feature} from '@companion/contract';
import {createContext, useContext, useSyncExternalStore} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasFeature} from './profileSlice';
import type {Session} from './Session';
import type {AppDispatch, RootState, Services} from './store';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession() {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession needs the app around it.');
  }
  return session;
}

export function useSessionState() {
  const {subscribe, getState} = useSession();
  return useSyncExternalStore(subscribe, getState);
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Whether the server offers any one of these now. */
export const useFeature = (...features: Feature[]) =>
  useAppSelector(state => selectHasFeature(state, ...features));

export const useServices = (): Services =>
  useAppDispatch()((_dispatch, _getState, services) => services);
