import {useEffect, useEffectEvent, useState} from 'react';
import {failureOf, type Failure} from '../network/failure';
import {useIsConnected} from '../network/useIsConnected';
import {useAppDispatch} from '../session/hooks';
import {downloads} from './downloads';
import {removeFiles} from './fileCache';
import {isRemote, type FileSource} from './sources';

interface FileState {
  path?: string;
  /** Undefined until bytes are arriving. */
  progress?: number;
  failure?: Failure;
}

/** Where a file is on the phone, once it has been fetched. Remount its component for another file. */
export function useFile(file: FileSource, purpose: 'open' | 'preview') {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<FileState>(
    isRemote(file) ? {} : {path: file.path},
  );

  const load = useEffectEvent((signal: AbortSignal) => {
    if (!isRemote(file) || state.path || (state.failure && !isOnline)) {
      return;
    }
    const show = (next: FileState) => signal.aborted || setState(next);
    const onProgress =
      purpose === 'open' ? (progress: number) => show({progress}) : undefined;
    show({});
    dispatch(downloads)
      [purpose](file, {signal, onProgress})
      .then(
        path => show({path}),
        error => show({failure: failureOf(error)}),
      );
  });
  useEffect(() => {
    const controller = new AbortController();
    load(controller.signal);
    return () => controller.abort();
  }, [isOnline, attempt]);

  async function fetchAgain() {
    // Offline, even a file that would not open is worth more than none.
    await dispatch(removeFiles(isOnline && isRemote(file) ? [file.key] : []));
    setState({});
    setAttempt(count => count + 1);
  }

  return {...state, fetchAgain: isRemote(file) ? fetchAgain : undefined};
}
