import {MAX_SEARCH_LENGTH} from '@companion/contract';
import {useSearchText} from '@companion/core';
import {SearchField, useLargeText} from '@companion/ui';
import {memo} from 'react';
import {t} from '../i18n';

/** The typed text lives here, so that a keystroke draws nothing but the field. */
export const RequestSearchField = memo(
  ({onSearch}: {onSearch(query: string | undefined): void}) => {
    const [text, type] = useSearchText(onSearch);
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
