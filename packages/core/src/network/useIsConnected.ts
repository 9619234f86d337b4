import {useSyncExternalStore} from 'react';
import {connectivity} from '../device/connectivity';

const isOnline = () => connectivity.current().online;

export const useIsConnected = () =>
  useSyncExternalStore(connectivity.subscribe, isOnline);
