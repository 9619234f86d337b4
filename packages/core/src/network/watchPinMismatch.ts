import type {URL} from 'whatwg-url-minimum';
import {build} from '../device/build';
import {keyPins} from '../device/keyPins';
import {pause} from '../time/pause';

const REPORT_WAIT_MS = 250;

/** A wrong key looks like any network error. Only the pinning library's report tells them apart. */
export function watchPinMismatch({protocol, hostname}: URL) {
  const report = new AbortController();
  return {
    end: keyPins.onMismatch(
      host => host.toLowerCase() === hostname && report.abort(),
    ),
    /** Ask after a network error. Android has reported by then; iOS does so from another queue. */
    async wasWrong() {
      if (protocol === 'https:' && build.platform === 'ios') {
        await pause(REPORT_WAIT_MS, report.signal);
      }
      return report.signal.aborted;
    },
  };
}
