import {
  describeFailure,
  failureOf,
  useAppDispatch,
  useAppSelector,
} from '@companion/core';
import {
  Button,
  CardList,
  HeaderPanel,
  EmptyState,
  Row,
  Screen,
  showToast,
  Text,
} from '@companion/ui';
import {AlertCard} from '../components/AlertCard';
import {t} from '../i18n';
import {selectUnreadCount, type AlertRecord} from '../state/alertsSlice';
import {syncAlerts} from '../state/delivery';
import {markRead} from '../state/records';

const renderAlert = ({item}: {item: AlertRecord}) => <AlertCard alert={item} />;

export function NotificationsScreen() {
  const dispatch = useAppDispatch();
  const records = useAppSelector(({alerts}) => alerts.records);
  const unread = useAppSelector(selectUnreadCount);
  const refresh = () =>
    dispatch(syncAlerts()).catch(error =>
      showToast({tone: 'waiting', message: describeFailure(failureOf(error))}),
    );

  return (
    <Screen>
      <HeaderPanel title={t('tab')}>
        {records.length > 0 && (
          <Row wrap spread>
            <Text variant="small" tone="muted">
              {unread > 0 ? t('unreadCount', {count: unread}) : t('allRead')}
            </Text>
            <Button
              look="plain"
              label={t('markAllRead')}
              disabled={unread === 0}
              onPress={() => dispatch(markRead())}
            />
          </Row>
        )}
      </HeaderPanel>
      <CardList
        aria-label={t('tab')}
        data={records}
        renderItem={renderAlert}
        onRefresh={refresh}
        ListEmptyComponent={
          <EmptyState
            icon="bell"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
