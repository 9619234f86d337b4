import {statusSchema, type RequestKind} from '@companion/contract';
import {STATUS_DISPLAY} from '@companion/core';
import {
  Chips,
  HeaderPanel,
  Panes,
  Screen,
  Select,
  space,
  useLargeText,
} from '@companion/ui';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {NewRequestButton} from '../components/NewRequestButton';
import {DraftPane, RequestPane, type Chip} from '../components/RequestPane';
import {useDraftsWhileFocused} from '../hooks/useDraftsWhileFocused';
import {t} from '../i18n';
import {KIND_NAMES, KINDS} from '../kinds';
import type {Draft} from '../state/draftsSlice';

type KindChoice = RequestKind | 'all';

const CHIPS = [
  {value: 'all' as const, label: t('filter.all')},
  ...(['draft', ...statusSchema.options] as const).map(value => ({
    value,
    ...STATUS_DISPLAY[value],
  })),
];

const KIND_OPTIONS = [
  {value: 'all', label: t('filter.allKinds')},
  ...KIND_NAMES.map(value => ({value, label: KINDS[value].label})),
];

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
  const [kind, setKind] = useState('all');
  const drafts = useDraftsWhileFocused();
  const isLargeText = useLargeText();
  const kindFilter = (
    <Select
      hideLabel
      label={t('filter.kind')}
      options={KIND_OPTIONS}
      value={kind}
      onChange={setKind}
    />
  );
  return (
    <Screen>
      <HeaderPanel
        title={t('title')}
        actions={!isLargeText && <View style={styles.kind}>{kindFilter}</View>}>
        {isLargeText && kindFilter}
        <Chips<Chip>
          label={t('filter.status')}
          options={CHIPS}
          selected={chip}
          onSelect={setChip}
        />
      </HeaderPanel>
      <Panes current={`${chip}/${kind}`}>
        {(name, isShown) => paneOf(name, isShown, drafts)}
      </Panes>
      <NewRequestButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kind: {maxWidth: '50%', marginEnd: space.m, marginVertical: 6},
});
