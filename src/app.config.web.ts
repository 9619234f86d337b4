import type {Resolver} from '@companion/core';

export const resolver: Resolver = {
  url: `${window.location.origin}/resolver`,
  pins: [],
};
