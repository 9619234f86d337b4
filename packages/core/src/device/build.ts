import {Platform} from 'react-native';
import type {Build} from './types';

export const build: Build = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  allowsLoopbackHttp: __DEV__,
};
