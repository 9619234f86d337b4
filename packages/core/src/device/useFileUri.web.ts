import {useEffect, useState} from 'react';
import {readBlob} from './files.web';
import type {UseFileUri} from './types';

export const useFileUri: UseFileUri = path => {
  const [loaded, setLoaded] = useState<{path: string; uri: string}>();
  useEffect(() => {
    if (!path) {
      return;
    }
    // As on a phone, a missing file has an address too, which fails to load.
    const created = readBlob(path)
      .catch(() => new Blob())
      .then(blob => URL.createObjectURL(blob));
    void created.then(uri => setLoaded({path, uri}));
    return () => {
      void created.then(uri => URL.revokeObjectURL(uri));
    };
  }, [path]);
  return loaded?.path === path ? loaded?.uri : undefined;
};
