import type {Resolver} from '@companion/core';
import settings from './resolver.json';

/** Where company codes are looked up. Until one is set, a debug build uses the demo ERP's. */
export const resolver: Resolver =
  __DEV__ && !settings.url
    ? {url: 'http://localhost:4380/resolver', pins: []}
    : settings;
