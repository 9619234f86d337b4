import type {ApprovalItem} from '@companion/contract';
import {
  failureOf,
  markStale,
  useAppDispatch,
  useIsConnected,
  type Failure,
} from '@companion/core';
import {useEffect, useEffectEvent, useState} from 'react';
import {downloads} from '../pdfs/downloads';
import {removePdfs} from '../pdfs/pdfCache';
import {pdfKey} from '../pdfs/pdfIndexSlice';

interface PdfFile {
  path?: string;
  /** Undefined until bytes are arriving. */
  progress?: number;
  failure?: Failure;
}

/** The stored PDF of one version of an item, fetched if need be. */
export function usePdfFile(item: ApprovalItem) {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const [file, setFile] = useState<PdfFile>({});

  async function open() {
    setFile({});
    try {
      setFile({
        path: await dispatch(downloads).open(item, progress =>
          setFile({progress}),
        ),
      });
    } catch (error) {
      const failure = failureOf(error);
      setFile({failure});
      if (failure.kind === 'refused') {
        // The usual reason is a newer version, which a refresh brings to light.
        dispatch(markStale('pendingApprovals'));
      }
    }
  }

  const openUnlessShown = useEffectEvent(() => {
    if (!file.path && (isOnline || !file.failure)) {
      void open();
    }
  });
  useEffect(() => openUnlessShown(), [isOnline]);

  async function fetchAgain() {
    // Offline, even a file that would not open is worth more than none.
    await dispatch(removePdfs(isOnline ? [pdfKey(item)] : []));
    await open();
  }

  return {...file, fetchAgain};
}
