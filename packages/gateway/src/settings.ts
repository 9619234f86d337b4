import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {keyPin} from '@companion/contract';
import {pinOf} from '@companion/server';

export type Environment = Record<string, string | undefined>;

/** The gateway cannot start. Each line of the message tells its operator one thing to put right. */
export class SettingsError extends Error {}

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];

const isLoopback = (origin: string) =>
  LOOPBACK_NAMES.includes(new URL(origin).hostname);

const isOrigin = (text: string) =>
  URL.canParse(text) &&
  new URL(text).href === `${new URL(text).origin}/` &&
  (new URL(text).protocol === 'https:' ||
    (new URL(text).protocol === 'http:' && isLoopback(text)));

const wholeNumber = (least: number, most: number, usual: number) =>
  z
    .string()
    .refine(
      text => /^\d+$/.test(text) && least <= +text && +text <= most,
      `must be a whole number from ${least} to ${most}`,
    )
    .transform(Number)
    .default(usual);

const oneOf = <const Word extends string>(usual: Word, ...others: Word[]) =>
  z
    .string()
    .toLowerCase()
    .pipe(
      z.enum([usual, ...others], `must be ${[usual, ...others].join(' or ')}`),
    )
    .default(usual);

const listOf = (item: z.ZodType, message: string) =>
  z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .refine(items => items.every(one => item.safeParse(one).success), message)
    .default([]);

const pemFile = (what: string, parse: (pem: Buffer) => unknown) =>
  z
    .string()
    .transform((path, context) => {
      try {
        const pem = readFileSync(path);
        parse(pem);
        return pem;
      } catch {
        context.addIssue(`must name a readable PEM file that holds ${what}`);
        return z.NEVER;
      }
    })
    .optional();

const addressShape = {
  GATEWAY_URL: z
    .string()
    .refine(
      isOrigin,
      'must be an https address with no path, such as https://approvals.example.com',
    )
    .transform(text => new URL(text).origin),
  GATEWAY_TLS_CERT: pemFile('a certificate', pem => new X509Certificate(pem)),
  GATEWAY_PINS: listOf(
    keyPin,
    'must list key pins, as "companion-gateway pin FILE" prints them',
  ),
};

const addressSchema = z.object(addressShape);

const settingsSchema = z.object({
  ...addressShape,
  GATEWAY_HOST: z.string().default('127.0.0.1'),
  GATEWAY_PORT: wholeNumber(1, 65535, 8080),
  GATEWAY_TLS_KEY: pemFile('a private key', createPrivateKey),
  GATEWAY_TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
    'must list IP addresses or ranges, such as 10.0.0.0/8',
  ),
  GATEWAY_DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    ),
  GATEWAY_SECRET: z
    .string()
    .min(32, 'must have at least 32 characters: try "openssl rand -hex 32"'),
  GATEWAY_COMPANY_CODE: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z0-9_-]+$/, 'must have only letters, digits and hyphens'),
  GATEWAY_COMPANY_NAME: z.string(),
  GATEWAY_HELP_CONTACT: z.string().optional(),
  GATEWAY_MOBILE_ACCESS: oneOf('on', 'off'),
  GATEWAY_GROUP: z.string().optional(),
  GATEWAY_POLL_SECONDS: wholeNumber(1, 3600, 20),
  GATEWAY_SETTLE_SECONDS: wholeNumber(1, 3600, 120),
  GATEWAY_PDFS_AT_ONCE: wholeNumber(1, 8, 2),
  GATEWAY_LOG_LEVEL: oneOf('info', 'warn', 'error', 'silent'),
});

export type Settings = z.output<typeof settingsSchema>;
type Address = z.output<typeof addressSchema>;

/** The certificate's own pin, and those that were given. */
export const pinsOf = ({GATEWAY_TLS_CERT, GATEWAY_PINS}: Address) => [
  ...new Set([
    ...(GATEWAY_TLS_CERT
      ? [pinOf(new X509Certificate(GATEWAY_TLS_CERT).publicKey)]
      : []),
    ...GATEWAY_PINS,
  ]),
];

export const isHttps = ({GATEWAY_URL}: Address) =>
  GATEWAY_URL.startsWith('https:');

const addressProblems = (address: Address) => [
  isHttps(address) &&
    pinsOf(address).length < 2 &&
    `GATEWAY_PINS must hold the pin of a spare key${address.GATEWAY_TLS_CERT ? '' : ', and that of the proxy’s key'}`,
];

function tlsProblems(settings: Settings) {
  const {GATEWAY_TLS_CERT: cert, GATEWAY_TLS_KEY: key} = settings;
  return [
    !cert !== !key &&
      'GATEWAY_TLS_CERT and GATEWAY_TLS_KEY must be set together',
    cert &&
      key &&
      !new X509Certificate(cert).checkPrivateKey(createPrivateKey(key)) &&
      'GATEWAY_TLS_KEY must be the key of GATEWAY_TLS_CERT',
    cert &&
      !isHttps(settings) &&
      'GATEWAY_URL must be https, since GATEWAY_TLS_CERT is set',
    isHttps(settings) &&
      !cert &&
      settings.GATEWAY_TRUSTED_PROXIES.length === 0 &&
      'GATEWAY_URL is https, so set GATEWAY_TLS_CERT and GATEWAY_TLS_KEY, or GATEWAY_TRUSTED_PROXIES',
  ];
}

/** Reads variables with a schema. It throws one line for each problem, and never shows a value. */
export function readVariables<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
  problemsOf: (values: z.output<Schema>) => unknown[] = () => [],
) {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, text]) => [
      name,
      text?.trim() || undefined,
    ]),
  );
  const {data, error} = schema.safeParse(given);
  const lines = data
    ? problemsOf(data).filter(Boolean)
    : (error?.issues ?? []).map(({path: [name], message}) =>
        given[String(name)]
          ? `${String(name)} ${message}`
          : `${String(name)} is not set`,
      );
  if (!data || lines.length > 0) {
    throw new SettingsError(lines.map(line => `${line}.`).join('\n'));
  }
  return data;
}

export const readAddress = (env: Environment) =>
  readVariables(addressSchema, env, addressProblems);

export const readSettings = (env: Environment) =>
  readVariables(settingsSchema, env, settings => [
    ...tlsProblems(settings),
    ...addressProblems(settings),
  ]);
