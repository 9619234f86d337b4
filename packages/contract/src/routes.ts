import * as z from 'zod';
import {ALERT_WAIT_SECONDS} from './limits';
import {alertFeedSchema, deviceSchema} from './wire/alerts';
import {
  approvalChangesSchema,
  approvalItemSchema,
  approvalPageSchema,
  approvalTabSchema,
  decisionSchema,
  statusSchema,
} from './wire/approvals';
import {companySchema, employeeSchema} from './wire/company';
import type {Feature} from './wire/features';
import {eformTemplateSchema, expenseOptionsSchema} from './wire/forms';
import {
  absenceSchema,
  bookedLeaveSchema,
  leaveTypeListSchema,
  workCalendarSchema,
} from './wire/leave';
import {questionSchema, requesterMessageSchema} from './wire/messages';
import {
  filedRequestSchema,
  requestKindSchema,
  submissionSchema,
  uploadedFileSchema,
} from './wire/requests';
import {calendarDate, cursor, id, listOf, pageOf} from './wire/values';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Under the base URL, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** The app calls it only if the server offers this. */
  feature?: Feature;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart, with the file in the part of this name. */
  filePart?: string;
  /** Without one, the answer is 204. */
  reply?: z.ZodType;
}

type Part<R, Key extends string> =
  R extends Record<Key, z.ZodType> ? Record<Key, z.output<R[Key]>> : unknown;
export type RouteInput<R> = Part<R, 'params'> &
  Part<R, 'query'> &
  Part<R, 'body'>;
export type RouteReply<R> = R extends {reply: z.ZodType}
  ? z.output<R['reply']>
  : void;

const byId = z.object({id});
const betweenDates = z.object({from: calendarDate, to: calendarDate});

/** The one call to the resolver. It carries no token. */
export const companyRoute = {
  method: 'GET',
  path: '/companies/:code',
  summary:
    'Look up a company by upper-case code or lower-case host. 404 if unknown.',
  params: z.object({code: z.string()}),
  reply: companySchema,
} satisfies Route;

/** The calls to a company's ERP, each with a bearer token. */
export const routes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in employee.',
    reply: employeeSchema,
  },
  listApprovals: {
    method: 'GET',
    path: '/approvals',
    summary:
      'One tab, or with `q` a search of every item by number, requester or type. With `wideSearch`, also by subject and supplier, and `status` narrows it. History is newest decision first.',
    feature: 'approvals',
    query: z.object({
      status: approvalTabSchema.optional(),
      q: z.string().optional(),
      cursor: cursor.optional(),
    }),
    reply: approvalPageSchema,
  },
  listApprovalChanges: {
    method: 'GET',
    path: '/approval-changes',
    summary:
      'Up to 25 items, in any status, that were routed or changed in any way since a cursor. 410 `cursorExpired` if that is no longer known.',
    feature: 'approvalChanges',
    query: z.object({since: cursor}),
    reply: approvalChangesSchema,
  },
  getApproval: {
    method: 'GET',
    path: '/approvals/:id',
    summary: 'One item, in any status.',
    feature: 'approvals',
    params: byId,
    reply: approvalItemSchema,
  },
  decide: {
    method: 'POST',
    path: '/approvals/:id/decision',
    summary:
      'Approve or reject. 409 if it is already decided, changed or withdrawn.',
    feature: 'approvals',
    params: byId,
    body: decisionSchema,
    reply: approvalItemSchema,
  },
  askQuestion: {
    method: 'POST',
    path: '/approvals/:id/questions',
    summary:
      'Ask the requester a question. The item stays pending; 409 if it no longer is.',
    feature: 'messages',
    params: byId,
    body: questionSchema,
    reply: approvalItemSchema,
  },
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: 'The employee’s own requests, newest submission first.',
    query: z.object({
      status: statusSchema.optional(),
      kind: requestKindSchema.optional(),
      q: z.string().optional().describe('With `requestSearch` only.'),
      cursor: cursor.optional(),
    }),
    reply: pageOf(filedRequestSchema),
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'One of the employee’s requests.',
    params: byId,
    reply: filedRequestSchema,
  },
  submitRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Create and submit a request. 422 if it is refused.',
    body: submissionSchema,
    reply: filedRequestSchema,
  },
  withdrawRequest: {
    method: 'POST',
    path: '/requests/:id/withdrawal',
    summary:
      'Withdraw a pending request. Repeating it succeeds; 409 if it is already decided.',
    params: byId,
    reply: filedRequestSchema,
  },
  postRequestMessage: {
    method: 'POST',
    path: '/requests/:id/messages',
    summary:
      'Answer a question, or remind whoever holds the request. 409 if it is no longer pending; 422 for a second reminder within a day.',
    feature: 'messages',
    params: byId,
    body: requesterMessageSchema,
    reply: filedRequestSchema,
  },
  uploadFile: {
    method: 'PUT',
    path: '/files/:id',
    summary:
      'Store an attachment or receipt under a UUID that the app chose. Repeating it returns the same `uri`. The file name arrives percent-encoded.',
    params: byId,
    filePart: 'file',
    reply: uploadedFileSchema,
  },
  listLeaveTypes: {
    method: 'GET',
    path: '/leave-types',
    summary: 'The employee’s leave types, with balances.',
    feature: 'leave',
    reply: leaveTypeListSchema,
  },
  getCalendar: {
    method: 'GET',
    path: '/calendar',
    summary:
      'The employee’s working week, and holidays between two dates, both included.',
    feature: 'leave',
    query: betweenDates,
    reply: workCalendarSchema,
  },
  listBookedLeave: {
    method: 'GET',
    path: '/leaves',
    summary:
      'The employee’s pending and approved leave, from the start of last year on.',
    reply: listOf(bookedLeaveSchema),
  },
  listAbsences: {
    method: 'GET',
    path: '/absences',
    summary:
      'The approved leave of the employee’s team that touches two dates or any between them.',
    feature: 'absences',
    query: betweenDates,
    reply: listOf(absenceSchema),
  },
  listEFormTemplates: {
    method: 'GET',
    path: '/eform-templates',
    summary: 'The forms that the employee may file.',
    feature: 'eform',
    reply: listOf(eformTemplateSchema),
  },
  getExpenseOptions: {
    method: 'GET',
    path: '/expense-options',
    summary: 'Expense categories and currencies.',
    feature: 'expense',
    reply: expenseOptionsSchema,
  },
  pollAlerts: {
    method: 'GET',
    path: '/alerts',
    summary:
      'Alerts after a cursor, oldest first, waiting up to `wait` seconds for one. Without a cursor, the latest page at once.',
    feature: 'alerts',
    query: z.object({
      after: cursor.optional(),
      wait: z.coerce.number().int().min(0).max(ALERT_WAIT_SECONDS).optional(),
    }),
    reply: alertFeedSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Register a device for alerts, replacing any with the same token.',
    feature: 'alerts',
    body: deviceSchema,
  },
  removeDevice: {
    method: 'DELETE',
    path: '/devices/:token',
    summary: 'Forget a device.',
    feature: 'alerts',
    params: z.object({token: deviceSchema.shape.token}),
  },
} satisfies Record<string, Route>;

export type RouteName = keyof typeof routes;

/** A route's path with its parameters filled in and escaped. */
export const fillPath = (route: Route, params: Record<string, unknown> = {}) =>
  route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
