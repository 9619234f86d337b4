import {
  erpClock,
  formatNumber,
  useAppDispatch,
  useAppSelector,
  useNow,
  type AppThunk,
} from '@companion/core';
import {
  HeaderPanel,
  hideToast,
  IconButton,
  ToolbarButton,
  useAnnouncement,
  useLargeText,
} from '@companion/ui';
import {memo, type PropsWithChildren} from 'react';
import {t as tModule} from '../i18n';
import {startReview} from '../state/reviewQueue';
import {t} from './i18n';
import {
  endSelection,
  addShownToSelection,
  selectIsSelecting,
  emptySelection,
  selectSelectedCount,
} from './selection';
import {selectShownOpenIds} from './shownRows';

const reviewShown = (): AppThunk => (dispatch, getState) =>
  dispatch(startReview(selectShownOpenIds(getState(), erpClock.now())));

const ListActions = memo(() => {
  const dispatch = useAppDispatch();
  const now = useNow();
  const hasOpen = useAppSelector(
    state => selectShownOpenIds(state, now).length > 0,
  );
  // Two large labels would leave the title no room.
  const isLarge = useLargeText();
  const select = () => {
    hideToast();
    dispatch(emptySelection());
  };
  return (
    hasOpen && (
      <>
        {isLarge ? (
          <IconButton
            icon="checked"
            label={t('select.start')}
            onPress={select}
          />
        ) : (
          <ToolbarButton label={t('select.start')} onPress={select} />
        )}
        <ToolbarButton
          solid
          label={t('review')}
          onPress={() => dispatch(reviewShown())}
        />
      </>
    )
  );
});

const SelectionActions = memo(() => {
  const dispatch = useAppDispatch();
  const now = useNow();
  const hasAll = useAppSelector(
    state =>
      selectSelectedCount(state) > 0 &&
      selectShownOpenIds(state, now).every(id => state.selection?.has(id)),
  );
  return (
    <>
      <ToolbarButton
        label={t(hasAll ? 'select.none' : 'select.all')}
        onPress={() =>
          hasAll ? dispatch(emptySelection()) : dispatch(addShownToSelection())
        }
      />
      <IconButton
        icon="close"
        tone="neutral"
        label={t('select.end')}
        onPress={() => dispatch(endSelection())}
      />
    </>
  );
});

/** The title and what can be done with the whole list. While selecting, the count takes the title's place. */
export function ListHeader({
  isHistory,
  children,
}: PropsWithChildren<{isHistory: boolean}>) {
  const isSelecting = useAppSelector(selectIsSelecting);
  const count = useAppSelector(selectSelectedCount);
  const selected = isSelecting
    ? t('select.count', {total: formatNumber(count)})
    : undefined;
  useAnnouncement(selected);
  return (
    <HeaderPanel
      title={selected ?? tModule('title')}
      actions={
        isSelecting ? <SelectionActions /> : !isHistory && <ListActions />
      }>
      {children}
    </HeaderPanel>
  );
}
