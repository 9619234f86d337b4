import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createConnectionState} from './connectionState';
import type {Connectivity} from './types';

// Until the system answers: worth trying, but not for large downloads.
const state = createConnectionState({online: true, metered: true});

// Left on, it probes a Google host. Off, only `isConnected` means anything.
NetInfo.configure({reachabilityShouldRun: () => false});
NetInfo.addEventListener(({isConnected, details}) =>
  state.update({
    online: isConnected !== false,
    metered: details?.isConnectionExpensive ?? true,
  }),
);

// iOS does not report a change that happens while the app is in the background.
AppState.addEventListener('change', status => {
  if (status === 'active') {
    void NetInfo.refresh();
  }
});

export const connectivity: Connectivity = state.connectivity;
