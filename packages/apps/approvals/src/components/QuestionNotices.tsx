import {openQuestion, type ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
  useIsConnected,
} from '@companion/core';
import {Notice, Text} from '@companion/ui';
import {t} from '../i18n';
import {discardQuestion} from '../state/questions';
import {
  isRefusedQuestion,
  selectFailedQuestions,
  selectQuestion,
  selectQueuedQuestion,
  type Question,
} from '../state/questionsSlice';

/** A question that is still on the phone: on its way, or refused. */
function UnsentQuestion({question}: {question: Question}) {
  const {docNumber: number, clientId, text, attempted, refusal} = question;
  const dispatch = useAppDispatch();
  const {failure, run} = useAsyncAction();
  const isOnline = useIsConnected();
  const sendError = useAppSelector(state => state.outbox.sendError);
  const isStuck = useAppSelector(({outbox}) => outbox.stuck.includes(clientId));
  const isRefused = isRefusedQuestion(question);
  const problem = failure ?? (isOnline && !isRefused ? sendError : undefined);
  const tone = isRefused ? 'danger' : 'primary';

  const [message, label] = isRefused
    ? [t('ask.failed', {number, reason: refusal ?? ''}), t('refusal.dismiss')]
    : isStuck
      ? [t('ask.stuck', {number}), t('ask.giveUp')]
      : [t('ask.queued'), attempted ? undefined : t('ask.cancel')];
  const onPress = () => run(() => dispatch(discardQuestion(question)));
  return (
    <Notice
      announced
      tone={tone}
      icon={isRefused ? undefined : 'send'}
      message={message}
      action={label ? {label, onPress} : undefined}>
      {problem && (
        <Text variant="small" tone={tone}>
          {describeFailure(problem)}
        </Text>
      )}
      <Text selectable variant="small" tone={tone}>
        {t('ask.text', {text})}
      </Text>
    </Notice>
  );
}

/** For a list, since the item of such a question has often left it. */
export function FailedQuestions() {
  return useAppSelector(selectFailedQuestions).map(one => (
    <UnsentQuestion key={one.clientId} question={one} />
  ));
}

/** The last word between approver and requester, while it bears on the decision. The routing has the whole thread. */
export function QuestionNotice({item}: {item: ApprovalItem}) {
  const unsent = useAppSelector(state => {
    const question = selectQuestion(state, item.id);
    return question && isRefusedQuestion(question)
      ? question
      : selectQueuedQuestion(state, item.id);
  });
  if (unsent) {
    return <UnsentQuestion question={unsent} />;
  }
  const question = openQuestion(item.messages);
  const last =
    question ?? item.messages?.filter(({kind}) => kind === 'answer').at(-1);
  if (!last || item.status !== 'pending') {
    return null;
  }
  return (
    <Notice
      icon="comment"
      message={
        question ? t('ask.waiting') : t('ask.answered', {name: last.authorName})
      }>
      <Text variant="small" tone="primary" numberOfLines={6}>
        {t('ask.quote', {text: last.text})}
      </Text>
    </Notice>
  );
}
