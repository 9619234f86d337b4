import type {
  Alert,
  ApprovalItem,
  EFormTemplate,
  ExpenseOptions,
  FiledRequest,
  Holiday,
  LeaveType,
} from '@companion/contract';
import type {AccountName} from './accounts';
import type {Ledger} from './ledger';

/** A document routed to the Approver. */
export interface RoutedDocument extends Omit<
  ApprovalItem,
  'version' | 'pdfBytes'
> {
  revision: number;
  pdf: 'generated' | Buffer | null;
  /** The `order` of the Approver's own step. */
  ownOrder: number;
  /** The Employee's request that it stands for. The two share one `steps` array. */
  requestId?: string;
}

export interface Desk {
  active: boolean;
  requests: Map<string, FiledRequest>;
  /** Balances are kept; `pendingDays` is worked out when they are read. */
  leaveTypes: LeaveType[];
  alerts: Alert[];
  /** First results, by the `clientId`, `localId` or file id that the app chose. */
  decisionResults: Map<string, RoutedDocument>;
  submissions: Map<string, FiledRequest>;
  files: Map<string, {uri: string; size: number}>;
}

export interface World {
  /** Tells one reset's alert cursors from the next one's. */
  epoch: string;
  clockShift: number;
  mobileEnabled: boolean;
  lastNumber: number;
  documents: Map<string, RoutedDocument>;
  desks: Record<AccountName, Desk>;
  workingWeekdays: number[];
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
