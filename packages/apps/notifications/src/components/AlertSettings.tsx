import {
  FailureNotice,
  notifier,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '@companion/core';
import {Notice, Panel, Text, Toggle} from '@companion/ui';
import {shallowEqual} from 'react-redux';
import {t} from '../i18n';
import {selectOfferedKinds} from '../state/alertsSlice';
import {checkPermission, setWanted} from '../state/delivery';

export function AlertSettings() {
  const dispatch = useAppDispatch();
  const kinds = useAppSelector(selectOfferedKinds, shallowEqual);
  const muted = useAppSelector(({alerts}) => alerts.muted);
  const isPermitted = useAppSelector(({alerts}) => alerts.isPermitted);
  const {failure, run} = useAsyncAction();
  const openSettings = () =>
    run(async () => {
      await notifier.openSettings();
      dispatch(checkPermission());
    });

  return (
    <Panel title={t('settings.title')}>
      {!isPermitted && (
        <Notice
          tone="waiting"
          icon="bell"
          message={t('settings.denied')}
          action={{label: t('settings.open'), onPress: openSettings}}
        />
      )}
      {kinds.map(kind => (
        <Toggle
          key={kind}
          role="switch"
          label={t(`${kind}.setting`)}
          value={!muted.includes(kind)}
          onChange={isOn => run(() => dispatch(setWanted(kind, isOn)))}
        />
      ))}
      <FailureNotice failure={failure} />
      <Text variant="small" tone="muted">
        {t('settings.hint')}
      </Text>
    </Panel>
  );
}
