import * as z from 'zod';
import {FEATURES, namesOf} from './features';
import {id, webUrl} from './values';

export const keyPin = z
  .string()
  .regex(/^[A-Za-z0-9+/]{43}=$/)
  .describe("Base64 SHA-256 of a certificate's SubjectPublicKeyInfo.");

export const trustedOriginSchema = z.object({
  origin: webUrl.describe('Scheme, host and port, with no path.'),
  pins: z.array(keyPin).describe('Two or more distinct pins for HTTPS.'),
});
export type TrustedOrigin = z.infer<typeof trustedOriginSchema>;

const signInSchema = z.object({
  authorizationEndpoint: webUrl,
  tokenEndpoint: webUrl,
  revocationEndpoint: webUrl.nullish(),
  issuer: z
    .string()
    .min(1)
    .nullish()
    .describe(
      'For a provider that sends `iss` with the code (RFC 9207). The app then takes no code without exactly this value.',
    ),
  clientId: z.string().min(1),
  clientIds: z
    .object({
      android: z.string().min(1).nullish(),
      ios: z.string().min(1).nullish(),
    })
    .nullish()
    .describe('Used instead of `clientId` on that platform.'),
  redirectUri: z
    .string()
    .regex(/^com\.companion\.approvals:\S+$/)
    .nullish()
    .describe(
      'In the app’s scheme. `com.companion.approvals:/oauth` if absent.',
    ),
  sharedBrowserSession: z
    .boolean()
    .nullish()
    .describe(
      'Sign in with the system browser’s cookies, not in a private session.',
    ),
  accessDeniedMeans: z
    .enum(['accountInactive', 'cancelled'])
    .nullish()
    .describe(
      'How to read a plain `access_denied`; `accountInactive` if absent.',
    ),
  scopes: z.array(z.string()).min(1),
  parameters: z
    .record(z.string(), z.string())
    .nullish()
    .describe('Added to the authorization request, such as `audience`.'),
});
export type SignInSettings = z.infer<typeof signInSchema>;

export const companySchema = z.object({
  code: z.string().min(1),
  name: z.string().min(1),
  apiBaseUrl: webUrl,
  mobileEnabled: z.boolean(),
  signIn: signInSchema,
  helpContact: z
    .string()
    .nullish()
    .describe('Who to ask for help, shown in Profile as it is written.'),
  origins: z
    .array(trustedOriginSchema)
    .min(1)
    .describe('Every origin the app may contact: API, tokens and PDFs.'),
});
export type Company = z.infer<typeof companySchema>;

const tag = z.string().nullish();

const changeTagsSchema = z.object({
  approvals: tag.describe('Every item and tab.'),
  requests: tag.describe('Every request.'),
  leave: tag.describe('Leave types, booked leave, the calendar and absences.'),
  setup: tag.describe('eForm templates and expense options.'),
});
export type ChangeTags = z.infer<typeof changeTagsSchema>;

export const employeeSchema = z.object({
  id,
  number: z.string(),
  displayName: z.string(),
  isApprover: z.boolean(),
  features: namesOf(
    FEATURES,
    'All that the server offers this employee; the first six if absent.',
  ),
  changeTags: changeTagsSchema
    .nullish()
    .describe(
      'Each changes whenever what it covers does. While one stays the same, the app need not fetch that again.',
    ),
});
export type Employee = z.infer<typeof employeeSchema>;
