import type {FastifyInstance} from 'fastify';
import {type Company, companyRoute} from '@companion/contract';
import {companyAt, found, issuerAt} from '@companion/server';
import {pinsOf, type Settings} from './settings';

export const RESOLVER_PATH = '/resolver';

/** A resolver that knows one company, by its code and by the gateway's host. */
export function serveCompany(app: FastifyInstance, settings: Settings) {
  const addresses = companyAt(settings.GATEWAY_URL, pinsOf(settings));
  const company: Company = {
    code: settings.GATEWAY_COMPANY_CODE,
    name: settings.GATEWAY_COMPANY_NAME,
    mobileEnabled: settings.GATEWAY_MOBILE_ACCESS === 'on',
    helpContact: settings.GATEWAY_HELP_CONTACT,
    ...addresses,
    signIn: {...addresses.signIn, issuer: issuerAt(settings.GATEWAY_URL)},
  };
  const keys = [company.code, new URL(settings.GATEWAY_URL).host];
  app.get<{Params: {code: string}}>(
    RESOLVER_PATH + companyRoute.path,
    async ({params}) =>
      found(keys.includes(params.code) ? company : undefined, 'company'),
  );
}
