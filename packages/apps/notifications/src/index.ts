import type {AppModule} from '@companion/core';
import {Screen} from '@companion/ui';
import {t} from './i18n';

export const notificationsModule: AppModule = {
  name: 'notifications',
  tab: {
    name: 'Notifications',
    label: t('tab'),
    icon: 'bell',
    component: Screen,
  },
};
