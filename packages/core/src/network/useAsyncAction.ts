import {useRef, useState} from 'react';
import {failureOf, type Failure} from './failure';

/** Runs what a button asks for, one at a time however fast it is tapped, and keeps why it failed. */
export function useAsyncAction() {
  const isRunning = useRef(false);
  const [state, setState] = useState<{busy: boolean; failure?: Failure}>({
    busy: false,
  });

  async function run(work: () => Promise<unknown>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({busy: true});
    try {
      await work();
      setState({busy: false});
    } catch (error) {
      setState({busy: false, failure: failureOf(error)});
    } finally {
      isRunning.current = false;
    }
  }

  return {...state, run};
}
