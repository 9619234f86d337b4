import type {
  DecisionAction,
  DeviceRegistration,
  Message,
  RequestKind,
} from '@companion/contract';
import type {AccountName} from './accounts';

/** What took effect, for tests to hold against what a screen says. */
export interface Ledger {
  decisions: {
    account: AccountName;
    itemId: string;
    clientId: string;
    version: string;
    action: DecisionAction;
    comment: string;
  }[];
  requests: {
    account: AccountName;
    id: string;
    localId: string;
    kind: RequestKind;
  }[];
  messages: {
    account: AccountName;
    refId: string;
    clientId: string;
    kind: Message['kind'];
    text: string;
  }[];
  uploads: {
    account: AccountName;
    id: string;
    name: string;
    type: string;
    size: number;
  }[];
  devices: (DeviceRegistration & {account: AccountName})[];
  revokedTokens: string[];
}
