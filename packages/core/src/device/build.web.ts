import type {Build} from './types';

export const build: Build = {platform: 'web', allowsLoopbackHttp: true};
