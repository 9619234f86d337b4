import * as z from 'zod';
import type {Adapter, AdapterDefinition} from '../Adapter';
import {SessionEnded, WrongCredentials} from '../errors';
import {connect, credentialFor} from './connect';
import type {OdooServer} from './http';
import {sendCode, sendPassword} from './signIn';

const settings = z.object({
  ODOO_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be Odoo’s address, such as https://odoo.example.com',
    })
    .transform(url => url.replace(/\/+$/, '')),
  ODOO_DATABASE: z
    .string({error: 'must name Odoo’s database'})
    .regex(/^[\w.-]+$/, 'must name Odoo’s database'),
});

function createAdapter(server: OdooServer): Adapter {
  // A key that Odoo does not know, or a portal user's login.
  const orWrongCredentials = (error: unknown) => {
    throw error instanceof SessionEnded ? new WrongCredentials() : error;
  };
  return {
    erpName: 'Odoo',
    async signInWithPassword({login, password, address}) {
      const {sessionId, needsCode} = await sendPassword(
        server,
        login,
        password,
        address,
      );
      return needsCode
        ? {challenge: sessionId}
        : {
            credential: await credentialFor(server, {sessionId}).catch(
              orWrongCredentials,
            ),
          };
    },
    async signInWithCode({challenge, code, address}) {
      const sessionId = await sendCode(server, challenge, code, address);
      return credentialFor(server, {sessionId}).catch(orWrongCredentials);
    },
    async signInWithKey({key}) {
      if (!/^\w+$/.test(key)) {
        throw new WrongCredentials();
      }
      return credentialFor(server, {apiKey: key}).catch(orWrongCredentials);
    },
    connect: (credential, onRenewed) => connect(server, credential, onRenewed),
  };
}

export const adapter: AdapterDefinition<typeof settings> = {
  settings,
  create: ({ODOO_URL: url, ODOO_DATABASE: database}) =>
    createAdapter({url, database}),
};
