import type {Company} from '@companion/contract';
import {ErpError} from '../network/failure';
import {Transport} from '../network/Transport';
import {isSecureAddress, PinnedOrigins} from '../network/PinnedOrigins';
import {waitAtMost} from '../time/waitAtMost';
import {singleFlight} from '../utils/singleFlight';
import {fetchCompany, lookupKey} from './companyLookup';
import type {SavedSession} from './savedSession';

const RENEWAL_WAIT_MS = 1500;

export interface Resolver {
  url: string;
  pins: string[];
}

/** The chosen company: its record, and the pinned origins that follow from it. */
export class CompanyConnection {
  company?: Company;
  readonly transport: Transport;
  private readonly pinnedOrigins: PinnedOrigins;
  private key?: string;

  constructor(
    private readonly resolver: Resolver,
    private readonly saved: SavedSession,
  ) {
    this.pinnedOrigins = new PinnedOrigins({
      origin: resolver.url,
      pins: resolver.pins,
    });
    this.transport = new Transport(this.pinnedOrigins, this.renew);
    this.key = saved.get('lookupKey');
    this.company = saved.get('company');
    this.pinnedOrigins.setCompanyOrigins(this.company?.origins ?? []);
  }

  private chosen() {
    if (!this.company) {
      throw new ErpError({kind: 'signedOut'});
    }
    return this.company;
  }

  /** Resolves to false if there is no such company. */
  async choose(typed: string) {
    const key = lookupKey(typed);
    const company = key
      ? await fetchCompany(this.transport, this.resolver.url, key)
      : undefined;
    if (company && !company.mobileEnabled) {
      throw new ErpError({kind: 'mobileDisabled'});
    }
    this.setCompany(key, company);
    return company !== undefined;
  }

  forget() {
    this.setCompany(undefined, undefined);
  }

  /** Fetches the record again. If the resolver fails, the one it has stays. */
  renew = singleFlight(() => this.fetchAgain().catch(() => {}));

  async signInSettings() {
    // Endpoints may have changed since the company was chosen. The stored ones will do if the
    // resolver is slow, but a stored "no" is not given as the answer while it is being checked.
    await (this.chosen().mobileEnabled
      ? waitAtMost(RENEWAL_WAIT_MS, this.renew())
      : this.renew());
    const {mobileEnabled, signIn} = this.chosen();
    if (!mobileEnabled) {
      throw new ErpError({kind: 'mobileDisabled'});
    }
    // The browser opens the login page, so nothing else would stop a password going over plain HTTP.
    if (!isSecureAddress(signIn.authorizationEndpoint)) {
      throw new ErpError({kind: 'untrusted'});
    }
    return signIn;
  }

  /** The company as it is now and as renewals change it, but never another that is chosen later. */
  follow() {
    let last = this.chosen();
    return () =>
      (last = this.company?.code === last.code ? this.company : last);
  }

  private async fetchAgain() {
    const {key, company: known} = this;
    const company = key
      ? await fetchCompany(this.transport, this.resolver.url, key)
      : undefined;
    // A host that now names another company must not inherit this one's tokens.
    if (company && company.code === known?.code && key === this.key) {
      this.setCompany(key, company);
    }
  }

  private setCompany(key: string | undefined, company: Company | undefined) {
    this.key = key;
    this.company = company;
    this.saved.set('lookupKey', key);
    this.saved.set('company', company);
    this.pinnedOrigins.setCompanyOrigins(company?.origins ?? []);
  }
}
