import * as z from 'zod';
import {
  absenceSchema,
  approvalItemSchema,
  eformTemplateSchema,
  FEATURES,
  leaveTypeSchema,
  type RouteName,
  routes,
  workCalendarSchema,
  workingWeekdaysSchema,
} from '@companion/contract';
import {ACCOUNT_NAMES} from '../erp/accounts';

export const MAX_HISTORY = 50_000;
export const MAX_LATENCY = 60_000;

const ROUTE_NAMES = Object.keys(routes) as RouteName[];
const callName = z.enum([
  ...ROUTE_NAMES,
  ...(['pdf', 'attachment', 'resolver', 'token', 'revocation'] as const),
]);
export type CallName = z.infer<typeof callName>;

const whole = (max: number) => z.int().min(0).max(max);
const account = z.enum(ACCOUNT_NAMES);
const nothing = z.strictObject({});

const aimed = z.strictObject({
  route: z.union([callName, z.literal('any')]),
  count: z.union([z.int().min(1), z.literal('always')]).default(1),
  /** Spoils only each such call: the 15th, the 30th and so on. */
  every: z.int().min(1).optional(),
});
const fault = z.discriminatedUnion('kind', [
  aimed.extend({
    kind: z.literal('status'),
    status: z.int().min(400).max(599),
    reason: z.string().optional(),
    detail: z.string().optional(),
    retryAfter: whole(86_400).optional(),
  }),
  aimed.extend({
    kind: z.literal('replace'),
    status: z.int().min(200).max(599),
    type: z.string().default('text/html'),
    body: z.string().default('<!doctype html><h1>Request blocked</h1>'),
    afterCommit: z.boolean().optional(),
  }),
  aimed.extend({
    kind: z.literal('rewrite'),
    headers: z.record(z.string(), z.string()).optional(),
    fields: z.record(z.string(), z.unknown()).optional(),
    rowFields: z.record(z.string(), z.unknown()).optional(),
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
      pdfBytes: true,
      category: true,
      supplierName: true,
      actions: true,
      leave: true,
      previousAttempt: true,
      steps: true,
    })
    .partial().shape,
  /** Base64 bytes, or null for a document without one. */
  pdf: z.string().nullable().optional(),
  files: z
    .array(
      z.object({
        id: z.string(),
        name: z.string(),
        type: z.string(),
        base64: z.string(),
      }),
    )
    .optional(),
});

const features = z.array(z.enum(FEATURES)).nullable();
const message = z.strictObject({id: z.string(), text: z.string()});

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
    features: features.optional(),
  }),
  setFeatures: z.strictObject({features}),

  document: z.strictObject({id: z.string()}),
  routeDocument: content,
  routeDocuments: content.extend({count: whole(5000)}),
  changeDocument: content.extend({id: z.string()}),
  decideElsewhere: verdict.extend({by: z.string().optional()}),
  decideLaterStep: verdict,
  withdrawDocument: z.strictObject({id: z.string()}),
  routeAgain: z.strictObject({id: z.string()}),
  removeDocument: z.strictObject({id: z.string()}),
  answerQuestion: message,
  lagPending: z.strictObject({lagging: z.boolean()}),

  request: z.strictObject({id: z.string()}),
  decideRequest: verdict.extend({
    steps: z.enum(['one', 'all']).default('all'),
    /** Of a claim that is otherwise approved, numbered from 1. They get the comment. */
    rejectLines: z.array(z.int().positive()).optional(),
  }),
  askRequester: message,

  editLeaveType: z.strictObject({
    ...leaveTypeSchema.partial().shape,
    id: z.string(),
  }),
  editTemplate: z.strictObject({
    ...eformTemplateSchema.partial().shape,
    id: z.string(),
  }),
  setCalendar: z.strictObject({
    workingWeekdays: workingWeekdaysSchema.optional(),
    schedules: workCalendarSchema.shape.schedules.unwrap().unwrap().optional(),
    absences: z.array(absenceSchema).optional(),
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
