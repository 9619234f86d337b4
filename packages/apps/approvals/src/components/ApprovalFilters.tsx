import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  textLength,
  type ApprovalTab,
} from '@companion/contract';
import {formatNumber, STATUS_DISPLAY, useAppSelector} from '@companion/core';
import {
  Chips,
  SearchField,
  space,
  useLargeText,
  useShortWindow,
} from '@companion/ui';
import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {t} from '../i18n';
import {selectTabCounts} from '../state/selectors';

const SEARCH_DELAY_MS = 300;
const TABS = ['pending', 'approved', 'rejected'] as const;

interface ApprovalFiltersProps {
  /** Undefined while a search covers all three. */
  tab: ApprovalTab | undefined;
  onTab(tab: ApprovalTab): void;
  onSearch(query: string | undefined): void;
}

const StatusChips = memo(
  ({tab, onTab}: Omit<ApprovalFiltersProps, 'onSearch'>) => {
    const counts = useAppSelector(selectTabCounts);
    const countOf = (value: ApprovalTab) => {
      const count = counts?.[value];
      return count === undefined ? undefined : formatNumber(count);
    };
    return (
      <Chips
        label={t('tabs')}
        options={TABS.map(value => ({
          value,
          label: STATUS_DISPLAY[value].label,
          tone: STATUS_DISPLAY[value].tone,
          count: countOf(value),
        }))}
        selected={tab}
        onSelect={onTab}
      />
    );
  },
);

/** The typed text lives here, so that a keystroke draws nothing but the field. */
export function ApprovalFilters({tab, onTab, onSearch}: ApprovalFiltersProps) {
  const isShort = useShortWindow();
  const [text, setText] = useState('');
  const searchSoon = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  const type = useCallback(
    (typed: string) => {
      setText(typed);
      if (textLength(typed) >= MIN_SEARCH_LENGTH) {
        searchSoon(typed.trim());
      } else {
        searchSoon.cancel();
        onSearch(undefined);
      }
    },
    [searchSoon, onSearch],
  );
  const choose = useCallback(
    (chosen: ApprovalTab) => {
      type('');
      onTab(chosen);
    },
    [type, onTab],
  );

  return (
    <View style={isShort ? styles.beside : styles.stacked}>
      <View style={isShort && styles.half}>
        <SearchField
          label={t('search.label')}
          placeholder={t(
            useLargeText() ? 'search.short' : 'search.placeholder',
          )}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={type}
        />
      </View>
      <View style={isShort && styles.half}>
        <StatusChips tab={tab} onTab={choose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: {gap: space.xs},
  beside: {flexDirection: 'row', alignItems: 'center', gap: space.l},
  half: {flex: 1},
});
