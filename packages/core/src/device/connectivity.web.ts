import {createConnectionState} from './connectionState';
import type {Connectivity} from './types';

// The demo's back office sets these from the page around the app.
const read = () => ({
  online:
    navigator.onLine &&
    localStorage.getItem('companion-preview-offline') !== '1',
  metered: localStorage.getItem('companion-preview-metered') === '1',
});

const state = createConnectionState(read());

for (const event of ['online', 'offline', 'storage']) {
  window.addEventListener(event, () => state.update(read()));
}

export const connectivity: Connectivity = state.connectivity;
