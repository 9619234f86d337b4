import {useAppDispatch, useAppSelector} from '@companion/core';
import {
  Column,
  Icon,
  Sheet,
  space,
  Text,
  ToolbarButton,
  Touchable,
} from '@companion/ui';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {t} from './i18n';
import {setFilters} from './listSlice';
import {selectSort} from './shownRows';
import {SORTS, type Sort} from './sorting';

export function SortButton() {
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectSort);
  const [isOpen, setOpen] = useState(false);
  const choose = (sort: Sort) => {
    setOpen(false);
    dispatch(setFilters({sort}));
  };
  const name = t(`sort.name.${current}`);

  return (
    <>
      <ToolbarButton
        icon="sort"
        label={name}
        fullLabel={t('sort.button', {sort: name})}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sort.title')} onClose={() => setOpen(false)}>
          <Column gap="s" role="radiogroup" aria-label={t('sort.title')}>
            {SORTS.map(sort => (
              <Touchable
                key={sort}
                role="radio"
                aria-checked={sort === current}
                onPress={() => choose(sort)}
                style={styles.option}>
                <Column grow style={styles.words}>
                  <Text
                    variant="strong"
                    tone={sort === current ? 'primary' : undefined}>
                    {t(`sort.name.${sort}`)}
                  </Text>
                  <Text variant="small" tone="muted">
                    {t(`sort.hint.${sort}`)}
                  </Text>
                </Column>
                {sort === current && (
                  <Icon name="check" tone="primary" size={20} />
                )}
              </Touchable>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {gap: 0},
});
