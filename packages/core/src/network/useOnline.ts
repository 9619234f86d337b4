import {useSyncExternalStore} from 'react';
import {connectivity} from '../device/connectivity';

const isOnline = () => connectivity.current().online;

export const useOnline = () =>
  useSyncExternalStore(connectivity.subscribe, isOnline);
