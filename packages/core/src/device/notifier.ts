import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {t} from '../i18n';
import {createTapQueue} from './tapQueue';
import type {Notifier} from './types';

const CHANNEL = 'alerts';

const taps = createTapQueue();
// A tap that starts the app can arrive twice: as an event, and as the initial notification.
const tapped = new Set<string>();

function reportTap({id = '', data = {}}: Notification = {}) {
  if (!tapped.has(id)) {
    tapped.add(id);
    taps.report(data as Record<string, string>);
  }
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}

// With iOS's scene life cycle, the tap that starts the app comes only as an event, soon after this import.
notifee.onForegroundEvent(handleEvent);

// Only once there is a screen: Android has no initial notification without one.
async function collectInitialTap() {
  const initial = await notifee.getInitialNotification();
  if (initial) {
    reportTap(initial.notification);
  }
}

const allows = async ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL));

export const notifier: Notifier = {
  requestPermission: () => notifee.requestPermission().then(allows),
  isPermitted: () => notifee.getNotificationSettings().then(allows),
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
  async show(notification) {
    await notifee.createChannel({
      id: CHANNEL,
      name: t('alertsChannel'),
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PRIVATE,
      sound: 'default',
    });
    tapped.delete(notification.id);
    await notifee.displayNotification({
      ...notification,
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
        onlyAlertOnce: true,
        showTimestamp: true,
        // Without it, a tap does not open the app.
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    });
  },
  dismiss: id =>
    id === undefined
      ? notifee.cancelAllNotifications()
      : notifee.cancelNotification(id),
  // Android has no such number: its launchers count the notifications.
  setBadge: count => notifee.setBadgeCount(count),
  onTap(listener) {
    collectInitialTap().catch(() => {});
    return taps.subscribe(listener);
  },
  listenInBackground: () => notifee.onBackgroundEvent(handleEvent),
};
