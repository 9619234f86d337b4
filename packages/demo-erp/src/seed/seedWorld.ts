import {randomUUID} from 'node:crypto';
import {type Feature, FEATURES} from '@companion/contract';
import {documentOfRequest} from '../erp/requestDocument';
import type {Desk, World} from '../erp/world';
import {
  decidedDocuments,
  incomingDocument,
  waitingDocuments,
  withdrawnDocument,
} from './documents';
import {seededRequests} from './requests';
import {
  absences,
  EXPENSE_OPTIONS,
  holidays,
  leaveTypes,
  TEMPLATES,
} from './settings';
import {daysAgo} from './time';

export interface Seed {
  /** The Approver's past decisions, and each account's requests. */
  history?: number;
  /** Documents that wait for the Approver. */
  pending?: number;
  features?: readonly Feature[] | null;
}

/** The Employee's requests that are waiting for the Approver. */
const ROUTED_REQUESTS = ['employee-leave-pending', 'employee-expense-pending'];

const emptyDesk = (active: boolean): Desk => ({
  active,
  requests: new Map(),
  requestChanges: 0,
  leaveTypes: leaveTypes(),
  alerts: [],
  decisionResults: new Map(),
  submissions: new Map(),
  files: new Map(),
});

export function seedWorld({
  history = 40,
  pending = 12,
  features = FEATURES,
}: Seed): World {
  const world: World = {
    epoch: randomUUID(),
    clockShift: 0,
    mobileEnabled: true,
    features,
    lastChange: 0,
    changes: new Map(),
    // Seeded numbers stay clear of those that are handed out from here.
    lastNumber: 200_000,
    documents: new Map(),
    desks: {
      approver: emptyDesk(true),
      employee: emptyDesk(true),
      inactive: emptyDesk(false),
    },
    workingWeekdays: [1, 2, 3, 4, 5],
    holidays: holidays(),
    absences: absences(),
    templates: TEMPLATES,
    expenseOptions: EXPENSE_OPTIONS,
    ledger: {
      decisions: [],
      requests: [],
      messages: [],
      uploads: [],
      devices: [],
      revokedTokens: [],
    },
    alertListeners: new Set(),
  };

  const waiting = waitingDocuments().slice(0, pending);
  const routedIds = ROUTED_REQUESTS.slice(0, pending - waiting.length);
  for (const account of ['approver', 'employee'] as const) {
    for (const request of seededRequests(world, account, history, routedIds)) {
      world.desks[account].requests.set(request.id, request);
      if (routedIds.includes(request.id)) {
        waiting.push(documentOfRequest(world.desks[account], request));
      }
    }
  }
  while (waiting.length < pending) {
    waiting.push(incomingDocument(100_000 + waiting.length, daysAgo(3)));
  }

  const past = history ? [withdrawnDocument()] : [];
  for (const document of waiting.concat(past, decidedDocuments(history))) {
    world.documents.set(document.id, document);
  }
  return world;
}
