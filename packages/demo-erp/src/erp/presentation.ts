import {
  type ApprovalItem,
  type FiledRequest,
  leaveCancellationProblem,
  openQuestion,
  type RequestAction,
} from '@companion/contract';
import {remindAfter} from '@companion/server';
import type {AccountName} from './accounts';
import {asAttachment, filesOfRequest} from './files';
import {absencesBetween, balanceAround} from './leave';
import {dueAtOf} from './requestDocument';
import {offers, type RoutedDocument, todayIn, type World} from './world';

/** Who is asking, and at which address. */
export interface Viewer {
  world: World;
  account: AccountName;
  origin: string;
}

const TYPES_CANCELLED_AT_ONCE = ['personal', 'lieu'];

export const cancelsAtOnce = (leaveTypeId: string) =>
  TYPES_CANCELLED_AT_ONCE.includes(leaveTypeId);

export const versionOf = (document: RoutedDocument) => `v${document.revision}`;

function leaveContextOf(world: World, document: RoutedDocument) {
  const {leave, status, requestId = ''} = document;
  const request = world.desks.employee.requests.get(requestId);
  return (
    leave && {
      othersOff: absencesBetween(world, leave.startDate, leave.endDate).filter(
        ({name}) => name !== document.requesterName,
      ),
      ...(status === 'pending' &&
        request?.kind === 'leave' &&
        balanceAround(world, 'employee', request.payload)),
      ...leave,
    }
  );
}

export function asItem(
  {world, origin}: Omit<Viewer, 'account'>,
  document: RoutedDocument,
): ApprovalItem {
  const {id, pdf, docType, docNumber, subject, requesterName} = document;
  const {amount, currency, routedAt, dueAt, status, decidedAt} = document;
  const version = versionOf(document);
  const url = `${origin}/api/approvals/${id}`;
  const item = {
    ...{id, version, docType, docNumber, subject, requesterName},
    ...{amount, currency, routedAt, dueAt, status, decidedAt},
    documentStatus: document.documentStatus,
    pdfUrl: document.pdfUrl ?? (pdf && `${url}/pdf/${version}`),
    pdfBytes: document.pdfBytes ?? (Buffer.isBuffer(pdf) ? pdf.length : null),
    fields: document.fields,
  };
  if (!world.features) {
    return {
      ...item,
      lines: document.lines.map(line => ({
        description: line.description,
        detail: line.detail,
        amount: line.amount,
      })),
      steps: document.steps.map(step => ({...step, approverId: undefined})),
    };
  }
  const {category, supplierName, lines, messages, previousAttempt} = document;
  return {
    ...item,
    ...{category, supplierName, lines, messages, previousAttempt},
    steps: document.steps.map(step => ({...step})),
    actions: document.actions ?? [
      'approve',
      'reject',
      ...(offers(world, 'messages') ? ['ask'] : []),
    ],
    attachments: document.files?.map(file => asAttachment(file, url)),
    leave: leaveContextOf(world, document),
  };
}

function actionsOn(world: World, request: FiledRequest) {
  const isPending = request.status === 'pending';
  const canWrite = isPending && offers(world, 'messages');
  const hasQuestion = Boolean(openQuestion(request.messages));
  const isOpen: Record<RequestAction, boolean> = {
    withdraw: isPending,
    answer: canWrite && hasQuestion,
    remind: canWrite && !hasQuestion,
    cancel:
      offers(world, 'leaveCancellation') &&
      request.kind === 'leave' &&
      !leaveCancellationProblem(request, todayIn(world)),
  };
  return Object.entries(isOpen).flatMap(([name, open]) => (open ? [name] : []));
}

export function asRequest(
  {world, account, origin}: Viewer,
  request: FiledRequest,
): FiledRequest {
  if (!world.features) {
    const steps = request.steps.map(step => ({...step, approverId: undefined}));
    return {...request, steps, reference: undefined};
  }
  const url = `${origin}/api/requests/${request.id}`;
  return {
    ...request,
    ...(request.kind === 'leave' && {
      cancelsAtOnce: cancelsAtOnce(request.payload.leaveTypeId),
    }),
    dueAt: dueAtOf(request),
    actions: actionsOn(world, request),
    remindAfter: remindAfter(request.messages ?? []),
    attachments: filesOfRequest(world.desks[account], request).map(file => ({
      ...asAttachment(file, url),
      uri: file.uri,
    })),
  };
}
