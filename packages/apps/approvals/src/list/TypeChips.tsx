import {formatNumber, useAppDispatch, useAppSelector} from '@companion/core';
import {Chips} from '@companion/ui';
import {useCallback, useState} from 'react';
import {selectPendingList} from '../pending/pendingSlice';
import {t} from './i18n';
import {setFilters} from './listSlice';
import {selectDocType, selectTypeCounts} from './shownRows';

// A type can have any name, so its chip's value is prefixed.
const ALL = 'all';
const PREFIX = 'type/';

export function TypeChips() {
  const dispatch = useAppDispatch();
  const counts = useAppSelector(selectTypeCounts);
  const chosen = useAppSelector(selectDocType);
  const isLoaded = useAppSelector(state => selectPendingList(state)?.isLoaded);
  // A remembered filter comes first, where it cannot be out of sight.
  const [remembered] = useState(chosen);
  const choose = useCallback(
    (value: string) =>
      dispatch(
        setFilters({
          docType: value === ALL ? undefined : value.slice(PREFIX.length),
        }),
      ),
    [dispatch],
  );

  const types = [
    ...new Set([...counts.keys(), ...(chosen === undefined ? [] : [chosen])]),
  ].sort(
    (one, other) =>
      Number(other === remembered) - Number(one === remembered) ||
      one.localeCompare(other),
  );
  return (
    <Chips
      onPage
      label={t('types.label')}
      options={[
        {value: ALL, label: t('types.all')},
        ...types.map(type => {
          const total = formatNumber(counts.get(type) ?? 0);
          return {
            value: PREFIX + type,
            label: type,
            count: isLoaded ? total : t('types.atLeast', {total}),
          };
        }),
      ]}
      selected={chosen === undefined ? ALL : PREFIX + chosen}
      onSelect={choose}
    />
  );
}
