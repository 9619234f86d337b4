import {
  LoadingOrError,
  StaleDataNotice,
  UnreadableNotice,
  useAppDispatch,
  useAppSelector,
  useIsConnected,
  type RootState,
} from '@companion/core';
import {
  Button,
  CardList,
  HeaderPanel,
  EmptyState,
  Row,
  Screen,
  space,
  Text,
} from '@companion/ui';
import {StyleSheet, View} from 'react-native';
import {AlertCard} from '../components/AlertCard';
import {t} from '../i18n';
import {
  selectOfferedKinds,
  selectUnreadCount,
  type AlertRecord,
} from '../state/alertsSlice';
import {syncAlerts} from '../state/delivery';
import {dismissUnreadable} from '../state/feedStatus';
import {markRead} from '../state/records';

const renderAlert = ({item}: {item: AlertRecord}) => <AlertCard alert={item} />;

function selectEmptyMessage(state: RootState) {
  const kinds = selectOfferedKinds(state);
  if (!kinds.includes('requestDecided')) {
    return t('empty.approvals');
  }
  return t(kinds.includes('approvalRouted') ? 'empty.both' : 'empty.requests');
}

export function NotificationsScreen() {
  const dispatch = useAppDispatch();
  const {records, checkedAt, failure, unreadable} = useAppSelector(
    ({alerts}) => alerts,
  );
  const isOnline = useIsConnected();
  const unread = useAppSelector(selectUnreadCount);
  const emptyMessage = useAppSelector(selectEmptyMessage);
  // A failure reaches the screen through the feed's status.
  const refresh = () => dispatch(syncAlerts({byUser: true})).catch(() => {});
  const markAllRead = () => {
    dispatch(markRead());
    dispatch(dismissUnreadable());
  };
  const isStale = failure !== undefined || !isOnline;
  const isAllRead = unread + unreadable === 0;
  const neverLoaded = checkedAt === undefined && failure && (
    <LoadingOrError failure={failure} refresh={refresh} />
  );

  return (
    <Screen>
      <HeaderPanel title={t('tab')}>
        {records.length + unreadable > 0 && (
          <Row wrap spread>
            <Text variant="small" tone="muted">
              {unread > 0 && t('unreadCount', {count: unread})}
              {isAllRead && !isStale && t('allRead')}
            </Text>
            <Button
              look="plain"
              label={t('markAllRead')}
              disabled={isAllRead}
              onPress={markAllRead}
            />
          </Row>
        )}
      </HeaderPanel>
      <CardList
        aria-label={t('tab')}
        data={records}
        renderItem={renderAlert}
        onRefresh={refresh}
        ListHeaderComponent={
          isStale || unreadable > 0 ? (
            <View style={styles.notices}>
              {neverLoaded}
              {checkedAt !== undefined && (
                <StaleDataNotice
                  fetchedAt={checkedAt}
                  failure={failure}
                  onRetry={refresh}
                />
              )}
              <UnreadableNotice count={unreadable} />
            </View>
          ) : undefined
        }
        ListEmptyComponent={
          neverLoaded || unreadable > 0 ? undefined : (
            <EmptyState
              icon="bell"
              title={t('empty.title')}
              message={emptyMessage}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: {gap: space.s, paddingHorizontal: space.m, paddingTop: 10},
});
