import type {AppModule} from '@companion/core';
import type {OpenPushChannel} from './api/PushChannel';
import {AlertOpener} from './components/AlertOpener';
import {AlertSettings} from './components/AlertSettings';
import {t} from './i18n';
import {NotificationsScreen} from './screens/NotificationsScreen';
import {alertsSlice, selectUnreadCount} from './state/alertsSlice';
import {syncAlerts, removeDevice, startDelivery} from './state/delivery';

export {pollingChannel} from './api/pollingChannel';
export type {OpenPushChannel};

export const notificationsModule = (
  openChannel: OpenPushChannel,
): AppModule => ({
  name: 'notifications',
  features: ['alerts'],
  tab: {
    name: 'Notifications',
    label: t('tab'),
    icon: 'bell',
    component: NotificationsScreen,
    selectCount: selectUnreadCount,
  },
  slices: [alertsSlice],
  Listener: AlertOpener,
  ProfileSection: AlertSettings,
  start: () => startDelivery(openChannel),
  sync: syncAlerts,
  beforeSignOut: removeDevice,
});
