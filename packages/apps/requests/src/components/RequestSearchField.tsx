import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  textLength,
} from '@companion/contract';
import {SearchField, useLargeText} from '@companion/ui';
import {memo, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {t} from '../i18n';

const SEARCH_DELAY_MS = 300;

/** The typed text lives here, so that a keystroke draws nothing but the field. */
export const RequestSearchField = memo(
  ({onSearch}: {onSearch(query: string | undefined): void}) => {
    const [text, setText] = useState('');
    const search = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
    function type(typed: string) {
      const isLongEnough = textLength(typed) >= MIN_SEARCH_LENGTH;
      setText(typed);
      search(isLongEnough ? typed.trim() : undefined);
      if (!isLongEnough) {
        search.flush();
      }
    }
    return (
      <SearchField
        label={t('search.label')}
        placeholder={t(useLargeText() ? 'search.short' : 'search.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={type}
      />
    );
  },
);
