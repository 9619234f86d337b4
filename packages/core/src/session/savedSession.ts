import {companySchema, employeeSchema} from '@companion/contract';
import * as z from 'zod';
import {openKeyValueStore} from '../device/keyValue';
import {secrets} from '../device/secrets';
import {parseJson, readStored, tryToStore} from '../storage/json';
import {tokensSchema, type Tokens} from './tokenEndpoint';

const TOKENS = 'session';

const settingSchemas = {
  company: companySchema,
  /** What the resolver was asked for. */
  lookupKey: z.string(),
  employee: employeeSchema,
  block: z.enum(['mobileDisabled', 'accountInactive']),
  /** Until that person signs out, or someone else signs in. */
  lastSignIn: z.object({owner: z.string(), companyCode: z.string()}),
  clockOffset: z.number(),
  /** An owner whose sign-out has begun and not finished. */
  erasing: z.string(),
};
type Settings = {
  [Name in keyof typeof settingSchemas]: z.infer<(typeof settingSchemas)[Name]>;
};
const schemas: {[Name in keyof Settings]: z.ZodType<Settings[Name]>} =
  settingSchemas;

const savedTokensSchema = tokensSchema.extend({owner: z.string()});

/** What the session keeps between runs: tokens in the keychain, the rest beside the app's data. */
export async function openSavedSession() {
  const store = await openKeyValueStore('settings');
  return {
    get: <Name extends keyof Settings>(name: Name) =>
      readStored(store, name, schemas[name]),
    set: <Name extends keyof Settings>(
      name: Name,
      value: Settings[Name] | undefined,
    ) => tryToStore(store, name, value),
    /** Never another person's, or another company's. */
    async readTokens(owner: string) {
      const {data} = savedTokensSchema.safeParse(
        parseJson(await secrets.read(TOKENS)),
      );
      return data?.owner === owner ? data : undefined;
    },
    writeTokens: (owner: string, tokens: Tokens) =>
      secrets.write(TOKENS, JSON.stringify({...tokens, owner})),
    removeTokens: () => secrets.remove(TOKENS),
  };
}

export type SavedSession = Awaited<ReturnType<typeof openSavedSession>>;
