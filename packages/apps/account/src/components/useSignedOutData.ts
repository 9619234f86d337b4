import {useSession, useSessionState, type SignedOutData} from '@companion/core';
import {useEffect, useState} from 'react';

/** Empty until the phone's storage has been read. */
export function useSignedOutData() {
  const session = useSession();
  const state = useSessionState();
  const [data, setData] = useState<SignedOutData>([]);
  useEffect(() => {
    let isCurrent = true;
    session.readSignedOutData().then(
      found => isCurrent && setData(found),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [session, state]);
  return data;
}
