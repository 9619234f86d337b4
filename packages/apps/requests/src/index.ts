import type {AppModule} from '@companion/core';
import {Screen} from '@companion/ui';
import {t} from './i18n';

export const requestsModule: AppModule = {
  name: 'requests',
  tab: {name: 'Requests', label: t('tab'), icon: 'send', component: Screen},
};
