import type {AppModule} from '@companion/core';
import {createElement} from 'react';
import {LostWorkSheet} from './components/LostWorkSheet';
import {t} from './i18n';
import {BlockedScreen} from './screens/BlockedScreen';
import {CompanyConnectScreen} from './screens/CompanyConnectScreen';
import {ProfileScreen} from './screens/ProfileScreen';
import {SignInScreen} from './screens/SignInScreen';

export const accountModule = (version: string): AppModule => ({
  name: 'account',
  authScreens: {
    connect: CompanyConnectScreen,
    signIn: SignInScreen,
    blocked: BlockedScreen,
  },
  tab: {
    name: 'Profile',
    label: t('profile.title'),
    icon: 'person',
    component: function Profile() {
      return createElement(ProfileScreen, {version});
    },
  },
  Listener: LostWorkSheet,
});
