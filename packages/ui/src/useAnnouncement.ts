import {useEffect} from 'react';
import {announce} from './platform/announce';

/** Speaks a message when it appears, and whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      announce(message);
    }
  }, [message]);
}
