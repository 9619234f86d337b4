import type {FastifyInstance} from 'fastify';
import {type Company, companyRoute} from '@companion/contract';
import {COMPANY_NAME} from '../erp/accounts';
import {found} from '@companion/server';
import {type Erp, originOf} from './erp';

export const CLIENT_ID = 'companion';

const companyAt = (origin: string) => ({
  apiBaseUrl: `${origin}/api`,
  signIn: {
    authorizationEndpoint: `${origin}/oidc/auth`,
    tokenEndpoint: `${origin}/oidc/token`,
    revocationEndpoint: `${origin}/oidc/token/revocation`,
    clientId: CLIENT_ID,
    scopes: ['openid', 'offline_access'],
  },
  origins: [{origin, pins: []}],
});

export function addResolver(app: FastifyInstance, erp: Erp) {
  app.get<{Params: {code: string}}>(
    `/resolver${companyRoute.path}`,
    {config: {call: 'resolver'}},
    async (request): Promise<Company> => {
      const common = companyAt(originOf(request));
      const demo = {
        code: 'DEMO',
        name: COMPANY_NAME,
        mobileEnabled: erp.world.mobileEnabled,
      };
      const port = request.host.slice(request.hostname.length);
      const companies = new Map([
        ['DEMO', demo],
        ['erp.demo.example', demo],
        [`127.0.0.1${port}`, demo],
        [`localhost${port}`, demo],
        [
          'NOMOBILE',
          {code: 'NOMOBILE', name: 'Deskbound Ltd', mobileEnabled: false},
        ],
      ]);
      return {
        ...found(companies.get(request.params.code), 'company'),
        ...common,
      };
    },
  );
}
