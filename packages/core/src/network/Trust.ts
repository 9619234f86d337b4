import type {TrustedOrigin} from '@companion/contract';
import {URL} from 'whatwg-url-minimum';
import {build} from '../device/build';
import {keyPins} from '../device/keyPins';
import {ErpError} from './failure';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const MIN_PINS = 2;

export const parseUrl = (address: string) =>
  URL.canParse(address) ? new URL(address) : undefined;

/** HTTPS, or in a debug or preview build plain HTTP on loopback. */
export function isSecureAddress(address: string) {
  const url = parseUrl(address);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' &&
      build.allowsLoopbackHttp &&
      LOOPBACK.includes(url.hostname))
  );
}

/** The origins that the app may contact, and their keys. */
export class Trust {
  private trusted: {url: URL; pins: string[]}[] = [];
  private installed?: Promise<void>;
  private readonly mismatched = new Set<string>();

  constructor(private readonly resolver: TrustedOrigin) {
    this.setCompanyOrigins([]);
    keyPins.onMismatch(host => this.mismatched.add(host.toLowerCase()));
  }

  /** Returns whether that changed anything. */
  setCompanyOrigins(origins: TrustedOrigin[]) {
    const before = this.describe();
    this.trusted = [this.resolver, ...origins].flatMap(({origin, pins}) => {
      const url = parseUrl(origin);
      const isPinned =
        url?.protocol === 'http:' || new Set(pins).size >= MIN_PINS;
      return url && isPinned && isSecureAddress(origin) ? [{url, pins}] : [];
    });
    const changed = this.describe() !== before;
    if (changed) {
      this.installed = undefined;
      this.mismatched.clear();
    }
    return changed;
  }

  /** The address as it was checked, once its pins are in place. An unpinned host would get ordinary TLS. */
  async admit(address: string) {
    const url = parseUrl(address);
    if (
      !url ||
      url.username ||
      url.password ||
      !this.trusted.some(entry => entry.url.origin === url.origin)
    ) {
      throw new ErpError({kind: 'untrusted'});
    }
    try {
      await (this.installed ??= keyPins.install(this.pinsByHost()));
    } catch {
      this.installed = undefined;
      throw new ErpError({kind: 'untrusted'});
    }
    return url;
  }

  /** A wrong key looks like any network error. Only the pinning library's report tells them apart. */
  hasWrongKey = (url: URL) => this.mismatched.has(url.hostname);

  noteAnswer = (url: URL) => this.mismatched.delete(url.hostname);

  private pinsByHost() {
    const byHost: Record<string, string[]> = {};
    for (const {url, pins} of this.trusted) {
      if (url.protocol === 'https:') {
        byHost[url.hostname] = [
          ...new Set([...(byHost[url.hostname] ?? []), ...pins]),
        ];
      }
    }
    return byHost;
  }

  private describe = () =>
    this.trusted.map(({url, pins}) => `${url.origin} ${pins}`).join();
}
