import {
  commentProblem,
  type ApprovalItem,
  type DecisionAction,
} from '@companion/contract';
import {
  FailureNotice,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '@companion/core';
import {Button, Column, Sheet, Text} from '@companion/ui';
import {useCommentDraft} from '../hooks/useCommentDraft';
import type {Review} from '../hooks/useReview';
import {t} from '../i18n';
import type {Decision} from '../state/decision';
import {decide} from '../state/outbox';
import {selectCanDecide} from '../state/selectors';
import {ClosedNotice} from './ClosedNotice';
import {CommentField} from './CommentField';
import {ACTION_DISPLAY} from './DecisionButtons';
import {ChangedNotice, EarlierVersionNotice} from './ReviewNotices';
import {amountOf} from './format';

interface DecisionSheetProps {
  item: ApprovalItem;
  review: Review;
  action: DecisionAction;
  /** The decision is stored by now. */
  onQueued(decisions: Decision[]): void;
  onClose(): void;
}

export function DecisionSheet({
  item,
  review,
  action,
  onQueued,
  onClose,
}: DecisionSheetProps) {
  const {hasChanged, isClosedElsewhere, openLatest} = review;
  const dispatch = useAppDispatch();
  const canDecide = useAppSelector(state =>
    selectCanDecide(state, item, action),
  );
  const {failure, run} = useAsyncAction();
  const [comment, setComment] = useCommentDraft(item.id, action);
  const problem = commentProblem(action, comment);

  const confirm = () =>
    run(() => dispatch(decide([item], action, comment, onQueued)));
  const openNewVersion = () => {
    openLatest();
    onClose();
  };

  return (
    <Sheet
      title={t(`sheet.title.${action}`, {number: item.docNumber})}
      onClose={onClose}
      footer={
        <Button
          {...ACTION_DISPLAY[action]}
          label={t(`sheet.confirm.${action}`)}
          disabled={problem !== undefined || !canDecide}
          onPress={confirm}
        />
      }>
      {hasChanged && <ChangedNotice onOpen={openNewVersion} />}
      <EarlierVersionNotice review={review} />
      {isClosedElsewhere && <ClosedNotice item={item} />}
      <FailureNotice failure={failure} />
      <Column gap="xs">
        {item.amount && (
          <Text variant="heading" tone="primary" maxFontSizeMultiplier={1.4}>
            {amountOf(item)}
          </Text>
        )}
        <Text tone="muted">
          {t('sheet.from', {type: item.docType, name: item.requesterName})}
        </Text>
      </Column>
      <CommentField action={action} value={comment} onChange={setComment} />
    </Sheet>
  );
}
