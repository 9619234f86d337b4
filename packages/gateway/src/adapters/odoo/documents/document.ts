import type {
  ApprovalItem,
  ApprovalStep,
  ItemAction,
  KnownStatus,
} from '@companion/contract';
import type {ErpAttachment} from '../../Adapter';
import {commentOn, type Entry, type Event} from '../thread';
import {type DocumentKind, MODELS} from '../user';
import type {Person} from '../values';

export interface Step extends ApprovalStep {
  /** Those who are asked to decide it. */
  holders: Person[];
  /** Whether the user is, or was, asked. */
  isMine: boolean;
}

/** An order, a leave or an expense that has been sent for approval. */
export interface OdooDocument {
  id: string;
  kind: DocumentKind;
  model: string;
  recordId: number;
  requester: Person;
  /** Whose leave or expense it is. */
  employeeId?: number;
  /** All that an approver reviews, and so all that the version covers, with the attachments. */
  content: Pick<
    ApprovalItem,
    | 'docType'
    | 'category'
    | 'docNumber'
    | 'subject'
    | 'supplierName'
    | 'amount'
    | 'currency'
    | 'fields'
    | 'lines'
  >;
  attachments: ErpAttachment[];
  thread: Entry[];
  status: KnownStatus;
  submittedAt: string;
  withdrawnAt?: string;
  dueAt?: string;
  steps: Step[];
  /** Those of earlier rounds too. */
  decisions: Decision[];
  editedAt: string;
  /** What Odoo lets the user do at the waiting step. */
  actions: ItemAction[];
}

export const documentId = (kind: DocumentKind, recordId: number) =>
  `${kind}-${recordId}`;

export const identify = (kind: DocumentKind, recordId: number) => ({
  id: documentId(kind, recordId),
  kind,
  model: MODELS[kind],
  recordId,
});

/** The record ids among `ids` that have this prefix. */
export const recordIdsOf = (prefix: string, ids: string[]) =>
  ids.flatMap(id => {
    const [, kind, number] = /^([a-z]+)-([1-9]\d{0,8})$/.exec(id) ?? [];
    return kind === prefix ? [Number(number)] : [];
  });

/** For the id of a document that has just been read. */
export function parseDocumentId(id: string) {
  const [kind, recordId] = id.split('-');
  return {kind: kind as DocumentKind, recordId: Number(recordId)};
}

/** The id of a decision that left no message, such as an imported one. It sorts last. */
export const UNTRACKED = Number.MAX_SAFE_INTEGER;

export interface Decision extends Event {
  action: 'approve' | 'reject';
  comment?: string;
}

export function waitingStep(
  order: number,
  holders: Person[],
  isMine: boolean,
  nameIfAnyone: string,
): Step {
  const [first, second] = holders;
  return {
    order,
    approverName: holders.map(({name}) => name).join(' or ') || nameIfAnyone,
    approverId: first && !second ? String(first.id) : null,
    status: 'waiting',
    holders,
    isMine,
  };
}

export const decidedStep = (
  step: Step,
  decision: Decision,
  thread: Entry[],
): Step => ({
  ...step,
  approverName: decision.author.name,
  approverId: String(decision.author.id),
  status: decision.action === 'approve' ? 'approved' : 'rejected',
  decidedAt: decision.at,
  comment: decision.comment ?? commentOn(thread, decision, decision.action),
});

/** Odoo lets an approval be refused afterwards. That shows as one more step. */
export const reversalStep = (
  approved: Step,
  refusal: Decision,
  thread: Entry[],
) =>
  decidedStep(
    {
      ...approved,
      order: approved.order + 1,
      reachedAt: approved.decidedAt,
      isMine: false,
    },
    refusal,
    thread,
  );

/** The fields that have a value. */
export const labelled = (values: Record<string, string | false | undefined>) =>
  Object.entries(values).flatMap(([label, value]) =>
    value ? [{label, value}] : [],
  );

export const publicSteps = (steps: Step[]) =>
  steps.map(
    ({
      order,
      approverName,
      approverId,
      status,
      reachedAt,
      decidedAt,
      comment,
    }): ApprovalStep => ({
      order,
      approverName,
      approverId,
      status,
      reachedAt,
      decidedAt,
      comment,
    }),
  );
