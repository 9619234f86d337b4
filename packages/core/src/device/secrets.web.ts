import type {Secrets} from './types';

const PREFIX = 'companion-secret/';

export const secrets: Secrets = {
  read: async name => localStorage.getItem(PREFIX + name) ?? undefined,
  write: async (name, value) => localStorage.setItem(PREFIX + name, value),
  remove: async name => localStorage.removeItem(PREFIX + name),
};
