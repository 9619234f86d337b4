import * as z from 'zod';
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
  clientId: z.string().min(1),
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
  origins: z
    .array(trustedOriginSchema)
    .min(1)
    .describe('Every origin the app may contact: API, tokens and PDFs.'),
});
export type Company = z.infer<typeof companySchema>;

export const employeeSchema = z.object({
  id,
  number: z.string(),
  displayName: z.string(),
  isApprover: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;
