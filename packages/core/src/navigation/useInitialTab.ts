import {useEffect, useRef, useState} from 'react';
import type {ModuleTab} from '../app/AppModule';
import {useAppDispatch} from '../session/hooks';
import {appNavigation} from './routes';

// Any later, and the user is reading the tab that opened.
const LATEST_SWITCH_MS = 10_000;

/** Picks a tab from what the phone knows, and once more when the ERP has answered, unless the user has acted. */
export function useInitialTab(tabs: ModuleTab[]) {
  const dispatch = useAppDispatch();
  const answerOf = ({isInitialTab}: ModuleTab) =>
    isInitialTab && dispatch(isInitialTab());
  const [initial, setInitial] = useState(() => tabs.find(answerOf) ?? tabs[0]);
  const [awaited] = useState(() =>
    tabs
      .filter(tab => answerOf(tab) !== true)
      .flatMap(({firstLoad}) => firstLoad ?? []),
  );
  const isSettled = useRef(false);
  const settle = () => {
    isSettled.current = true;
  };

  useEffect(() => {
    const timer = setTimeout(settle, LATEST_SWITCH_MS);
    const stopListening = appNavigation.addListener('state', () => {
      if (appNavigation.getCurrentRoute()?.name !== initial?.name) {
        settle();
      }
    });
    awaited.forEach(async firstLoad => {
      await dispatch(firstLoad());
      const next = tabs.find(answerOf);
      if (!isSettled.current && next && next !== initial) {
        settle();
        setInitial(next);
        appNavigation.navigate('Home', {screen: next.name});
      }
    });
    return () => {
      settle();
      clearTimeout(timer);
      stopListening();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once, at the start
  }, []);

  return {
    name: tabs.find(tab => tab === initial)?.name,
    /** Sees every touch, and takes none. */
    onTouch() {
      settle();
      return false;
    },
  };
}
