import {createApp} from '@companion/core';
import {accountModule} from '@companion/account';
import {approvalsModule} from '@companion/approvals';
import {notificationsModule, pollingChannel} from '@companion/notifications';
import {requestsModule} from '@companion/requests';
import {version} from '../package.json';
import {resolver} from './app.config';

/** In the order of their tabs. */
export const modules = [
  approvalsModule,
  requestsModule,
  notificationsModule(pollingChannel),
  accountModule(version),
];

export const {startApp, listenInBackground} = createApp(resolver, modules);
