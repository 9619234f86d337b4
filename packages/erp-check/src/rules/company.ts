import {randomUUID} from 'node:crypto';
import {companySchema} from '@companion/contract';
import {listing, lookUp, type Rules} from '../erp';
import {bodyOf, demandStatus} from '../replies';
import {isSafeAddress} from '../send';
import {demand, skip} from '../verdict';

export const companyRules: Rules = {
  async 'unknown-company'({target}) {
    demandStatus(await lookUp(target, randomUUID().toUpperCase()), 404);
    return 'an unknown code answers 404';
  },

  async 'company-by-host'({target, company}) {
    const {host} = new URL(company.apiBaseUrl);
    const reply = await lookUp(target, host);
    if (reply.status === 404) {
      skip(`${host} has no record, so employees must type the code`);
    }
    const {code} = bodyOf(reply, companySchema);
    demand(code === company.code, `${host} leads to ${code}`);
    return `${host} leads to the same company`;
  },

  async origins({company}) {
    for (const {origin, pins} of company.origins) {
      const url = new URL(origin);
      demand(url.href === `${url.origin}/`, `${origin} is more than an origin`);
      demand(isSafeAddress(url), `${origin} is not HTTPS`);
      demand(
        url.protocol === 'http:' || new Set(pins).size >= 2,
        `${origin} needs two distinct pins`,
      );
    }
    const {authorizationEndpoint, tokenEndpoint, revocationEndpoint} =
      company.signIn;
    demand(
      isSafeAddress(new URL(authorizationEndpoint)),
      `${authorizationEndpoint} is not HTTPS`,
    );
    const called = [company.apiBaseUrl, tokenEndpoint, revocationEndpoint];
    for (const address of called) {
      demand(
        !address || listing(company, new URL(address)),
        `${address} is on no listed origin`,
      );
    }
    return 'the API and the token endpoints are on listed origins';
  },

  async pins(erp) {
    const secure = erp.company.origins
      .map(({origin}) => new URL(origin))
      .filter(({protocol}) => protocol === 'https:');
    if (secure.length === 0) {
      skip('no origin uses HTTPS, which only debug and preview builds accept');
    }
    // Whatever the answer is, it came after a handshake that the pins allowed.
    for (const url of secure) {
      await erp.fetch(url, {token: undefined});
    }
    const hosts = secure.map(({host}) => host).join(', ');
    return `a trusted certificate matches a pin on ${hosts}`;
  },
};
