import {MAX_SEARCH_LENGTH, type ApprovalTab} from '@companion/contract';
import {
  formatNumber,
  STATUS_DISPLAY,
  useAppSelector,
  useFeature,
  useSearchText,
} from '@companion/core';
import {
  Chips,
  SearchField,
  space,
  useLargeText,
  useShortWindow,
} from '@companion/ui';
import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../list/i18n';
import {selectTabCounts} from '../state/selectors';

const TABS = ['pending', 'approved', 'rejected'] as const;

export interface Search {
  query: string;
  /** Undefined while it covers all three. */
  tab?: ApprovalTab;
}

interface ApprovalFiltersProps {
  tab: ApprovalTab;
  search: Search | undefined;
  onTab(tab: ApprovalTab): void;
  onSearch(search: Search | undefined): void;
}

const tabOption = (value: ApprovalTab) => ({
  value,
  label: STATUS_DISPLAY[value].label,
  tone: STATUS_DISPLAY[value].tone,
});

const StatusChips = memo(
  ({tab, onTab}: {tab?: ApprovalTab; onTab(tab: ApprovalTab): void}) => {
    const counts = useAppSelector(selectTabCounts);
    return (
      <Chips
        label={t('tabs')}
        options={TABS.map(value => ({
          ...tabOption(value),
          count: counts && formatNumber(counts[value]),
        }))}
        selected={tab}
        onSelect={onTab}
      />
    );
  },
);

/** These have no counts, which would read as numbers of matches. */
const SearchChips = memo(
  ({search, onSearch}: {search: Search; onSearch(search: Search): void}) => (
    <Chips<ApprovalTab | 'all'>
      label={t('tabs')}
      options={[
        {value: 'all', label: t('search.allTabs')},
        ...TABS.map(tabOption),
      ]}
      selected={search.tab ?? 'all'}
      onSelect={tab =>
        onSearch({...search, tab: tab === 'all' ? undefined : tab})
      }
    />
  ),
);

/** The typed text lives here, so that a keystroke draws nothing but the field. */
export function ApprovalFilters({
  tab,
  search,
  onTab,
  onSearch,
}: ApprovalFiltersProps) {
  const isShort = useShortWindow();
  const isLarge = useLargeText();
  const isWide = useFeature('wideSearch');
  const [text, type] = useSearchText(query =>
    onSearch(query === undefined ? undefined : {...search, query}),
  );
  const choose = useCallback(
    (chosen: ApprovalTab) => {
      type('');
      onTab(chosen);
    },
    [type, onTab],
  );

  return (
    <View style={isShort && styles.beside}>
      <View style={isShort && styles.half}>
        <SearchField
          label={t('search.label')}
          placeholder={
            isLarge
              ? t('search.short')
              : t(`search.placeholder.${isWide ? 'wide' : 'basic'}`)
          }
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={type}
        />
      </View>
      <View style={isShort && styles.half}>
        {search && isWide ? (
          <SearchChips search={search} onSearch={onSearch} />
        ) : (
          <StatusChips tab={search ? undefined : tab} onTab={choose} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: {flexDirection: 'row', alignItems: 'center', gap: space.l},
  half: {flex: 1},
});
