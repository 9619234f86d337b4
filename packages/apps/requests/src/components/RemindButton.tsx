import {requestAllows, type FiledRequest} from '@companion/contract';
import {
  certainlyNotApplied,
  describeFailure,
  formatTime,
  useAppDispatch,
  useAsyncAction,
  useFeature,
  useIsConnected,
  useNow,
} from '@companion/core';
import {Button, IconLine, showToast} from '@companion/ui';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {FooterNote} from '../forms/FooterNote';
import {t} from '../i18n';
import {sendReminder} from '../state/replies';

function Remind({id}: {id: string}) {
  const dispatch = useAppDispatch();
  const isOnline = useIsConnected();
  const {busy, failure, run} = useAsyncAction();
  // The same for every try, until the reminder shows and this unmounts.
  const [clientId] = useState(() => uuid());
  const remind = () =>
    run(async () => {
      await dispatch(sendReminder(id, clientId));
      showToast({message: t('remind.done'), icon: 'bell'});
    });
  return (
    <>
      <Button
        icon="bell"
        label={t('remind.button')}
        busy={busy}
        disabled={!isOnline}
        onPress={remind}
      />
      {!isOnline && <IconLine icon="offline" text={t('remind.offline')} />}
      {isOnline && failure && (
        <FooterNote
          tone="danger"
          text={t(
            certainlyNotApplied(failure)
              ? 'remind.failed'
              : 'remind.unconfirmed',
            {reason: describeFailure(failure)},
          )}
        />
      )}
    </>
  );
}

export function RemindButton({request}: {request: FiledRequest}) {
  const now = useNow();
  const {id, remindAfter, messages} = request;
  if (!useFeature('messages') || !requestAllows(request, 'remind')) {
    return null;
  }
  return remindAfter && Date.parse(remindAfter) > now ? (
    <IconLine
      icon="bell"
      text={t('remind.later', {time: formatTime(remindAfter, now)})}
    />
  ) : (
    <Remind key={messages?.length} id={id} />
  );
}
