import {MIN_SEARCH_LENGTH, textLength} from '@companion/contract';
import {useCallback, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

const SEARCH_DELAY_MS = 300;

/** A search field's text. `onSearch` gets the query once typing pauses, and undefined as soon as it is too short. */
export function useSearchText(onSearch: (query: string | undefined) => void) {
  const [text, setText] = useState('');
  const search = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  const type = useCallback(
    (typed: string) => {
      const isLongEnough = textLength(typed) >= MIN_SEARCH_LENGTH;
      setText(typed);
      search(isLongEnough ? typed.trim() : undefined);
      if (!isLongEnough) {
        search.flush();
      }
    },
    [search],
  );
  return [text, type] as const;
}
