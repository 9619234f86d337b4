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

type Party = 'resolver' | 'company';

interface PinnedOrigin {
  url: URL;
  pins: string[];
}

const usable = (origins: TrustedOrigin[]): PinnedOrigin[] =>
  origins.flatMap(({origin, pins}) => {
    const url = parseUrl(origin);
    const isPinned =
      url?.protocol === 'http:' || new Set(pins).size >= MIN_PINS;
    return url && isPinned && isSecureAddress(origin) ? [{url, pins}] : [];
  });

const describe = (trusted: PinnedOrigin[]) =>
  trusted.map(({url, pins}) => `${url.origin} ${pins}`).join();

function install(trusted: PinnedOrigin[]) {
  const byHost = new Map<string, string[]>();
  for (const {url, pins} of trusted) {
    if (url.protocol === 'https:') {
      const others = byHost.get(url.hostname) ?? [];
      byHost.set(url.hostname, [...new Set([...others, ...pins])]);
    }
  }
  return keyPins.install(Object.fromEntries(byHost)).then(
    () => true,
    () => false,
  );
}

/** The origins that the app may contact, and their keys. */
export class PinnedOrigins {
  /** Rises whenever the company's origins or pins change. */
  version = 0;
  private readonly resolver: PinnedOrigin[];
  private company: PinnedOrigin[] = [];
  private pinned?: {
    version: number;
    origins: Promise<Record<Party, PinnedOrigin[]>>;
  };

  constructor(resolver: TrustedOrigin) {
    this.resolver = usable([resolver]);
  }

  setCompanyOrigins(origins: TrustedOrigin[]) {
    const company = usable(origins);
    if (describe(company) !== describe(this.company)) {
      this.company = company;
      this.version++;
    }
  }

  /** Resolves once the pins of this party's address are in place. An unpinned host would get ordinary TLS. */
  async ensurePinned(url: URL, party: Party): Promise<void> {
    const {version} = this;
    if (this.pinned?.version !== version) {
      this.pinned = {version, origins: this.installPins()};
    }
    const pinned = await this.pinned.origins;
    if (version !== this.version) {
      return this.ensurePinned(url, party);
    }
    if (
      url.username ||
      url.password ||
      // A `blob:` address takes the origin of the one inside it.
      !isSecureAddress(url.href) ||
      !pinned[party].some(entry => entry.url.origin === url.origin)
    ) {
      throw new ErpError({kind: 'untrusted'});
    }
  }

  private async installPins() {
    const {resolver, company} = this;
    // In turn, since each set replaces the one before.
    await this.pinned?.origins;
    if (await install([...resolver, ...company])) {
      return {resolver, company};
    }
    // iOS refuses a whole set for one bad host. The resolver must stay in reach, for the corrected record.
    return {resolver: (await install(resolver)) ? resolver : [], company: []};
  }
}
