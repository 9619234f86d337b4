import moment from 'moment';
import {hasFeature} from '@companion/contract';
import type {
  Absence,
  Alert,
  ApprovalItem,
  EFormTemplate,
  ExpenseOptions,
  Feature,
  FiledRequest,
  Holiday,
  LeaveType,
  Schedule,
} from '@companion/contract';
import type {AccountName} from './accounts';
import type {StoredFile} from './files';
import type {Ledger} from './ledger';

/** A document routed to the Approver. */
export interface RoutedDocument extends Omit<
  ApprovalItem,
  'version' | 'attachments'
> {
  revision: number;
  pdf: 'generated' | Buffer | null;
  files?: StoredFile[];
  /** The place of the Approver's own step, from 1. */
  ownOrder: number;
  /** The Employee's request that it stands for. The two share one `steps` array. */
  requestId?: string;
}

/** What the ERP holds for one account. */
export interface Desk {
  active: boolean;
  requests: Map<string, FiledRequest>;
  /** Rises with any change to them. */
  requestChanges: number;
  /** Balances are kept; `pendingDays` is worked out when they are read. */
  leaveTypes: LeaveType[];
  alerts: Alert[];
  /** First results, by the `clientId`, `localId` or file id that the app chose. */
  decisionResults: Map<string, RoutedDocument>;
  submissions: Map<string, FiledRequest>;
  files: Map<string, StoredFile>;
}

export interface World {
  /** Tells one reset's alert cursors from the next one's. */
  epoch: string;
  clockShift: number;
  mobileEnabled: boolean;
  /** Null for an ERP that names none, and so sends only what the contract requires. */
  features: readonly Feature[] | null;
  lastNumber: number;
  lastChange: number;
  /** The number of each document's latest change, oldest first. */
  changes: Map<string, number>;
  /** While Pending is read from a replica that lags: the documents as it has them. */
  replica?: Pick<World, 'documents' | 'changes' | 'lastChange'>;
  documents: Map<string, RoutedDocument>;
  desks: Record<AccountName, Desk>;
  workingWeekdays: number[];
  schedules?: Schedule[];
  absences: Absence[];
  /** `MM-DD` dates come round every year. */
  holidays: Holiday[];
  templates: EFormTemplate[];
  expenseOptions: ExpenseOptions;
  ledger: Ledger;
  alertListeners: Set<() => void>;
}

export const clockOf = (world: World) =>
  new Date(Date.now() + world.clockShift);

export const nowIn = (world: World) => clockOf(world).toISOString();

export const todayIn = (world: World) =>
  moment(clockOf(world)).format('YYYY-MM-DD');

export const offers = (world: World, feature: Feature) =>
  hasFeature(world, feature);
