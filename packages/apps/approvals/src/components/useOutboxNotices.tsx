import {
  DamagedRecordsNotice,
  describeFailure,
  useAppDispatch,
  useAppSelector,
  useIsConnected,
} from '@companion/core';
import {Notice} from '@companion/ui';
import {t} from '../i18n';
import {storedDecisions} from '../state/decision';
import {openFirstUndecided} from '../state/nextItem';
import {selectCountOf} from '../state/progress';
import {selectFailedQuestions, storedQuestions} from '../state/questionsSlice';
import {selectOpenCount} from '../state/selectors';
import {sender} from '../state/sender';
import {FailedQuestions} from './QuestionNotices';

/** What goes above the Pending list while the outbox needs explaining. Undefined otherwise. */
export function useOutboxNotices() {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const hasDamaged = useAppSelector(state =>
    [storedDecisions, storedQuestions].some(
      records => records.selectUnreadableCount(state) > 0,
    ),
  );
  const sendError = useAppSelector(state =>
    isOnline && selectCountOf(state, 'queued') > 0
      ? state.outbox.sendError
      : undefined,
  );
  const offlineCount = useAppSelector(state =>
    isOnline ? 0 : selectCountOf(state, 'queued'),
  );
  const hasOpen = useAppSelector(state => selectOpenCount(state) > 0);
  // Queued rows keep their places, so a long run of them pushes the open ones out of sight.
  const isBacklog = offlineCount > 1;
  const hasFailedQuestion = useAppSelector(
    state => selectFailedQuestions(state).length > 0,
  );
  if (!sendError && !isBacklog && !hasDamaged && !hasFailedQuestion) {
    return undefined;
  }

  return (
    <>
      <FailedQuestions />
      {sendError && (
        <Notice
          icon="send"
          message={t('queued.sendError', {reason: describeFailure(sendError)})}
          action={{
            label: t('queued.sendNow'),
            onPress: () => dispatch(sender).flush(),
          }}
        />
      )}
      {isBacklog && (
        <Notice
          icon="send"
          message={t('queued.backlog', {total: offlineCount})}
          action={
            hasOpen
              ? {
                  label: t('queued.carryOn'),
                  onPress: () => dispatch(openFirstUndecided()),
                }
              : undefined
          }
        />
      )}
      <DamagedRecordsNotice
        records={storedDecisions}
        message={count => t('queued.unreadable', {count})}
      />
      <DamagedRecordsNotice
        records={storedQuestions}
        message={count => t('queued.unreadableQuestion', {count})}
      />
    </>
  );
}
