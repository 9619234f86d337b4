import {commentProblem, type DecisionAction} from '@companion/contract';
import {
  FailureNotice,
  formatNumber,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '@companion/core';
import {Button, Sheet} from '@companion/ui';
import {useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {CommentField} from '../components/CommentField';
import {ACTION_DISPLAY} from '../components/DecisionButtons';
import {
  BatchItems,
  BatchTotals,
  LeftOutNotice,
  UnansweredNotice,
} from './BatchSummary';
import {t} from './i18n';
import {batchComments, decideSelected, selectLeftOutReason} from './selection';

interface BatchSheetProps {
  action: DecisionAction;
  onClose(): void;
}

/** Follows the store, so an item that changes while the sheet is open is left out too. */
function useBatch(action: DecisionAction) {
  const selection = useAppSelector(state => state.selection);
  const selected = useMemo(() => [...(selection?.values() ?? [])], [selection]);
  const reasons = useAppSelector(
    state => selected.map(item => selectLeftOutReason(state, item, action)),
    shallowEqual,
  );
  return useMemo(
    () => ({
      items: selected.filter((_, index) => !reasons[index]),
      leftOut: selected.flatMap((item, index) => {
        const reason = reasons[index];
        return reason ? {item, reason} : [];
      }),
    }),
    [selected, reasons],
  );
}

export function BatchSheet({action, onClose}: BatchSheetProps) {
  const dispatch = useAppDispatch();
  const {failure, run} = useAsyncAction();
  const {items, leftOut} = useBatch(action);
  const comments = dispatch(batchComments);
  const [comment, setComment] = useState(comments.get(action) ?? '');
  const type = (text: string) => {
    setComment(text);
    comments.set(action, text);
  };
  const hasItems = items.length > 0;
  const size = {count: items.length, total: formatNumber(items.length)};
  const confirm = () =>
    run(() => dispatch(decideSelected(items, action, comment)));

  return (
    <Sheet
      title={
        hasItems ? t(`batch.title.${action}`, size) : t(`batch.none.${action}`)
      }
      onClose={onClose}
      footer={
        hasItems && (
          <Button
            {...ACTION_DISPLAY[action]}
            label={t(`batch.confirm.${action}`, size)}
            disabled={commentProblem(action, comment) !== undefined}
            onPress={confirm}
          />
        )
      }>
      <FailureNotice failure={failure} />
      {leftOut.length > 0 && (
        <LeftOutNotice leftOut={leftOut} action={action} />
      )}
      {hasItems && (
        <>
          <UnansweredNotice items={items} />
          <BatchTotals items={items} />
          <CommentField action={action} value={comment} onChange={type} />
          <BatchItems items={items} />
        </>
      )}
    </Sheet>
  );
}
