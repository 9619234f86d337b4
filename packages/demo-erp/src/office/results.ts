import type {ApprovalItem, FiledRequest} from '@companion/contract';
import type {CallName, CommandName, Fault, Given} from './commands';
import type {AccountName} from '../erp/accounts';
import type {Ledger} from '../erp/ledger';

export interface LoggedCall {
  method: string;
  route: CallName;
  url: string;
  /** Missing until a reply has left, and for good if none did. */
  status?: number;
}

export interface OfficeState {
  /** Changes when the demo is restarted. */
  run: string;
  now: string;
  offline: boolean;
  latency: number;
  mobileEnabled: boolean;
  faults: Fault[];
  /** Replies that wait for `release`. */
  held: number;
  /** Long-polls that wait for an alert. */
  listening: number;
  pending: ApprovalItem[];
  pendingRequests: (FiledRequest & {account: AccountName; title: string})[];
  holidayWeek: {monday: string; wednesday: string; friday: string};
  afternoonHoliday: string;
}

interface Results {
  state: OfficeState;
  ledger: Ledger;
  log: LoggedCall[];
  document: ApprovalItem;
  routeDocument: ApprovalItem;
  routeDocuments: ApprovalItem[];
  changeDocument: ApprovalItem;
  decideElsewhere: ApprovalItem;
  decideLaterStep: ApprovalItem;
  withdrawDocument: ApprovalItem;
  routeAgain: ApprovalItem;
  removeDocument: ApprovalItem;
  answerQuestion: ApprovalItem;
  askRequester: FiledRequest;
  request: FiledRequest;
  decideRequest: FiledRequest;
}

export type Result<Name extends CommandName> = Name extends keyof Results
  ? Results[Name]
  : void;

/** The argument can be left out when nothing in it is required. */
export type Arguments<Name extends CommandName> =
  Record<string, never> extends Given<Name>
    ? [given?: Given<Name>]
    : [given: Given<Name>];
