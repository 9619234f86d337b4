import {statusSchema, type RequestKind} from '@companion/contract';
import {STATUS_DISPLAY, useAppSelector} from '@companion/core';
import {
  Chips,
  HeaderPanel,
  Panes,
  Screen,
  Select,
  space,
  useLargeText,
  useShortWindow,
} from '@companion/ui';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {NewRequestButton} from '../components/NewRequestButton';
import {DraftPane, RequestPane, type Chip} from '../components/RequestPane';
import {RequestSearchField} from '../components/RequestSearchField';
import {RequestSearchPane} from '../components/RequestSearchPane';
import {useDraftsWhileFocused} from '../hooks/useDraftsWhileFocused';
import {t} from '../i18n';
import {selectNewKinds, selectOfferedKinds} from '../kinds';
import type {Draft} from '../state/storedDrafts';

type KindChoice = RequestKind | 'all';

const CHIPS = [
  {value: 'all' as const, label: t('filter.all')},
  ...(['draft', ...statusSchema.options] as const).map(value => ({
    value,
    ...STATUS_DISPLAY[value],
  })),
];

const SEARCH = 'search';

function paneOf(name: string, isShown: boolean, drafts: Draft[]) {
  const [chip, choice] = name.split('/') as [Chip, KindChoice];
  const kind = choice === 'all' ? undefined : choice;
  if (chip === 'draft') {
    return <DraftPane kind={kind} drafts={drafts} />;
  }
  return chip === 'all' ? (
    <RequestPane kind={kind} drafts={drafts} isShown={isShown} />
  ) : (
    <RequestPane kind={kind} status={chip} isShown={isShown} />
  );
}

export function RequestsScreen() {
  const [chip, setChip] = useState<Chip>('all');
  const [choice, setChoice] = useState('all');
  const [query, setQuery] = useState<string>();
  const drafts = useDraftsWhileFocused();
  const isLargeText = useLargeText();
  const isShort = useShortWindow();

  const kinds = useAppSelector(selectOfferedKinds);
  const hasChoice = useAppSelector(selectNewKinds).length > 1;
  const kind = hasChoice
    ? kinds.find(({name}) => name === choice)?.name
    : undefined;
  const kindFilter = hasChoice && (
    <Select
      hideLabel
      label={t('filter.kind')}
      options={[
        {value: 'all', label: t('filter.allKinds')},
        ...kinds.map(({name, label}) => ({value: name, label})),
      ]}
      value={kind ?? 'all'}
      onChange={setChoice}
    />
  );
  return (
    <Screen>
      <HeaderPanel
        title={t('title')}
        actions={!isLargeText && <View style={styles.kind}>{kindFilter}</View>}>
        {isLargeText && kindFilter}
        <View style={isShort ? styles.beside : styles.stacked}>
          <View style={isShort && styles.search}>
            <RequestSearchField onSearch={setQuery} />
          </View>
          <View style={isShort && styles.chips}>
            <Chips<Chip>
              label={t('filter.status')}
              options={CHIPS}
              selected={chip}
              onSelect={setChip}
            />
          </View>
        </View>
      </HeaderPanel>
      <Panes current={query ? SEARCH : `${chip}/${kind ?? 'all'}`}>
        {(name, isShown) =>
          name === SEARCH
            ? query && (
                <RequestSearchPane
                  key={query}
                  query={query}
                  chip={chip}
                  kind={kind}
                  drafts={drafts}
                />
              )
            : paneOf(name, isShown, drafts)
        }
      </Panes>
      <NewRequestButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kind: {maxWidth: '50%', marginEnd: space.m, marginVertical: 6},
  stacked: {gap: space.xs},
  beside: {flexDirection: 'row', alignItems: 'center', gap: space.l},
  search: {flex: 1},
  chips: {flex: 2},
});
