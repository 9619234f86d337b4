import {
  MAX_COMMENT_LENGTH,
  messageProblem,
  type ApprovalItem,
} from '@companion/contract';
import {
  FailureNotice,
  formatNumber,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '@companion/core';
import {Button, Column, Sheet, Text, TextField} from '@companion/ui';
import {useCommentDraft} from '../hooks/useCommentDraft';
import {t} from '../i18n';
import {askQuestion, selectCanAsk} from '../state/questions';
import {ClosedNotice} from './ClosedNotice';

interface AskSheetProps {
  item: ApprovalItem;
  isClosedElsewhere: boolean;
  /** The question is stored by now. */
  onQueued(): void;
  onClose(): void;
}

export function AskSheet({
  item,
  isClosedElsewhere,
  onQueued,
  onClose,
}: AskSheetProps) {
  const dispatch = useAppDispatch();
  const canAsk = useAppSelector(state => selectCanAsk(state, item));
  const {failure, run} = useAsyncAction();
  const [text, setText] = useCommentDraft(item.id, 'ask');
  const problem = messageProblem('question', text);
  return (
    <Sheet
      title={t('ask.title', {name: item.requesterName, number: item.docNumber})}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label={t('ask.send')}
          disabled={problem !== undefined || !canAsk}
          onPress={() => run(() => dispatch(askQuestion(item, text, onQueued)))}
        />
      }>
      {isClosedElsewhere && <ClosedNotice item={item} />}
      <FailureNotice failure={failure} />
      <Column gap="xs">
        <TextField
          multiline
          autoFocus
          label={t('ask.label')}
          value={text}
          onChangeText={setText}
          error={
            problem === 'tooLong'
              ? t('ask.tooLong', {limit: formatNumber(MAX_COMMENT_LENGTH)})
              : undefined
          }
        />
        <Text variant="small" tone="muted">
          {t('ask.hint')}
        </Text>
      </Column>
    </Sheet>
  );
}
