import type {FastifyInstance} from 'fastify';
import {type Company, companyRoute} from '@companion/contract';
import {companyAt, found} from '@companion/server';
import {COMPANY_NAME} from '../erp/accounts';
import {type Erp, originOf} from './erp';

export function addResolver(app: FastifyInstance, erp: Erp) {
  app.get<{Params: {code: string}}>(
    `/resolver${companyRoute.path}`,
    {config: {call: 'resolver'}},
    async (request): Promise<Company> => {
      const common = companyAt(originOf(request));
      const demo = {
        code: 'DEMO',
        name: COMPANY_NAME,
        helpContact: 'IT service desk, extension 4400',
        mobileEnabled: erp.world.mobileEnabled,
      };
      const port = request.host.slice(request.hostname.length);
      const companies = new Map<string, Omit<Company, keyof typeof common>>([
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
