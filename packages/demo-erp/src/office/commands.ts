import * as z from 'zod';
import {
  approvalItemSchema,
  eformTemplateSchema,
  leaveTypeSchema,
  type RouteName,
  routes,
} from '@companion/contract';
import {ACCOUNT_NAMES} from '../erp/accounts';

export const MAX_HISTORY = 50_000;
export const MAX_LATENCY = 60_000;

const ROUTE_NAMES = Object.keys(routes) as RouteName[];
const callName = z.enum([
  ...ROUTE_NAMES,
  ...(['pdf', 'resolver', 'token', 'revocation'] as const),
]);
export type CallName = z.infer<typeof callName>;

const whole = (max: number) => z.int().min(0).max(max);
const account = z.enum(ACCOUNT_NAMES);
const nothing = z.strictObject({});

const aimed = z.strictObject({
  route: z.union([callName, z.literal('any')]),
  count: z.union([z.int().min(1), z.literal('always')]).default(1),
});
const fault = z.discriminatedUnion('kind', [
  aimed.extend({
    kind: z.literal('status'),
    status: z.int().min(400).max(599),
    reason: z.string().optional(),
    detail: z.string().optional(),
    retryAfter: whole(86_400).optional(),
  }),
  aimed.extend({kind: z.literal('delay'), ms: whole(600_000)}),
  aimed.extend({
    kind: z.enum([
      'hold',
      'loseRequest',
      'loseReply',
      'captivePortal',
      'truncate',
      'cutOff',
      'malformedRow',
    ]),
  }),
]);
export type Fault = z.infer<typeof fault>;

const content = z.strictObject({
  ...approvalItemSchema
    .pick({
      docType: true,
      docNumber: true,
      subject: true,
      requesterName: true,
      amount: true,
      currency: true,
      dueAt: true,
      fields: true,
      lines: true,
      pdfUrl: true,
    })
    .partial().shape,
  /** Base64 bytes, or null for a document without one. */
  pdf: z.string().nullable().optional(),
});

const verdict = z.strictObject({
  id: z.string(),
  action: z.enum(['approve', 'reject']).default('approve'),
  comment: z.string().optional(),
});

/** What the back office and the tests can do to the ERP, and what each command takes. */
export const commands = {
  state: nothing,
  ledger: nothing,
  log: nothing,
  reset: z.strictObject({
    history: whole(MAX_HISTORY).optional(),
    pending: whole(5000).optional(),
    latency: whole(MAX_LATENCY).optional(),
  }),

  document: z.strictObject({id: z.string()}),
  routeDocument: content,
  routeDocuments: content.extend({count: whole(5000)}),
  changeDocument: content.extend({id: z.string()}),
  decideElsewhere: verdict.extend({by: z.string().optional()}),
  decideLaterStep: verdict,
  withdrawDocument: z.strictObject({id: z.string()}),

  request: z.strictObject({id: z.string()}),
  decideRequest: verdict.extend({steps: z.enum(['one', 'all']).default('all')}),

  editLeaveType: z.strictObject({
    ...leaveTypeSchema.partial().shape,
    id: z.string(),
  }),
  editTemplate: z.strictObject({
    ...eformTemplateSchema.partial().shape,
    id: z.string(),
  }),
  setCalendar: z.strictObject({
    workingWeekdays: z.array(z.int().min(1).max(7)).optional(),
    holidays: z
      .array(
        z.object({
          date: z.string().regex(/^(\d{4}-)?\d\d-\d\d$/),
          name: z.string(),
          afternoonOnly: z.boolean().optional(),
        }),
      )
      .optional(),
  }),

  setMobileAccess: z.strictObject({enabled: z.boolean()}),
  setAccountActive: z.strictObject({account, active: z.boolean()}),
  expireAccessTokens: nothing,
  revokeRefreshTokens: nothing,
  shiftClock: z.strictObject({ms: z.int()}),

  setLatency: z.strictObject({ms: whole(MAX_LATENCY)}),
  setOffline: z.strictObject({offline: z.boolean()}),
  addFault: fault,
  clearFaults: nothing,
  release: z.strictObject({
    count: z.int().min(1).optional(),
    newestFirst: z.boolean().optional(),
  }),
};

export type CommandName = keyof typeof commands;
export type Given<Name extends CommandName> = z.input<(typeof commands)[Name]>;
export type Parsed<Name extends CommandName> = z.output<
  (typeof commands)[Name]
>;
