import {
  MAX_COMMENT_LENGTH,
  messageProblem,
  requestAllows,
  type FiledRequest,
} from '@companion/contract';
import {
  describeFailure,
  failureOf,
  formatTime,
  useAppDispatch,
  useAppSelector,
  useFeature,
  useIsConnected,
  useNow,
} from '@companion/core';
import {
  Button,
  Column,
  ConfirmSheet,
  IconLine,
  Panel,
  Text,
  TextField,
} from '@companion/ui';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {textMessage} from '../forms/rules';
import {t} from '../i18n';
import {discardAnswer, queueAnswer, typeAnswer} from '../state/answers';
import {selectAnswer, type UnsentAnswer} from '../state/answersSlice';
import {waitingQuestion} from './displayStatus';

function AnswerField({
  requestId,
  answer: {text = '', sendError} = {},
}: {
  requestId: string;
  answer?: Partial<UnsentAnswer>;
}) {
  const dispatch = useAppDispatch();
  const [storeError, setStoreError] = useState<string>();
  const report = (saving: Promise<void>) =>
    saving.then(
      () => setStoreError(undefined),
      error => setStoreError(describeFailure(failureOf(error))),
    );
  const problem = messageProblem('answer', text);
  const error =
    problem === 'tooLong'
      ? textMessage(text, MAX_COMMENT_LENGTH)
      : (storeError ?? (sendError && t('answer.refused', {reason: sendError})));
  return (
    <>
      <TextField
        multiline
        label={t('answer.label')}
        value={text}
        error={error}
        onChangeText={typed => report(dispatch(typeAnswer(requestId, typed)))}
      />
      <Button
        look="solid"
        icon="send"
        label={t('answer.send')}
        disabled={problem !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          void report(dispatch(queueAnswer(requestId)));
        }}
      />
    </>
  );
}

/** An answer that is on its way, or that no question is waiting for any more. */
function LockedAnswer({answer}: {answer: UnsentAnswer}) {
  const {requestId, text, isQueued, wasAttempted, sendError} = answer;
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const [isDiscarding, setDiscarding] = useState(false);
  const queuedState =
    isOnline && sendError
      ? t('answer.retrying', {reason: sendError})
      : t(isOnline ? 'answer.sending' : 'answer.offline');
  const isInFlight = isQueued && isOnline && !sendError;
  return (
    <>
      <Column gap="xs">
        <Text variant="label" tone="muted">
          {t('answer.label')}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
      {isQueued ? (
        <IconLine icon="send" text={queuedState} />
      ) : (
        <IconLine icon="alert" tone="danger" text={t('answer.tooLate')} />
      )}
      {!isInFlight && (
        <Button
          look="plain"
          tone="neutral"
          label={t('answer.discard')}
          onPress={() => setDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <ConfirmSheet
          title={t('answer.discardTitle')}
          message={t(
            isQueued && wasAttempted
              ? 'answer.discardUnconfirmed'
              : 'answer.discardMessage',
          )}
          confirmLabel={t('answer.discardConfirm')}
          onConfirm={() => dispatch(discardAnswer(requestId)).catch(() => {})}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

/** An approver's question, and the answer to it until the ERP has that. */
export function AnswerPanel({request}: {request: FiledRequest}) {
  const answer = useAppSelector(state => selectAnswer(state, request.id));
  const now = useNow();
  const question = waitingQuestion(request);
  const canAnswer =
    useFeature('messages') && question && requestAllows(request, 'answer');
  if (!answer && !canAnswer) {
    return null;
  }
  return (
    <Panel title={question && t('answer.title', {name: question.authorName})}>
      {question && (
        <Column gap="xs">
          <Text selectable>{question.text}</Text>
          <Text variant="small" tone="muted">
            {t('answer.askedAt', {time: formatTime(question.sentAt, now)})}
          </Text>
        </Column>
      )}
      {answer && (answer.isQueued || !canAnswer) ? (
        <LockedAnswer answer={answer} />
      ) : (
        <AnswerField requestId={request.id} answer={answer} />
      )}
    </Panel>
  );
}
