import type {ColumnType, Generated} from 'kysely';
import type {Status} from '@companion/contract';
import type {AlertContent} from '@companion/server';
import type {Account, ListName} from '../adapters/Adapter';

/** Written as JSON text, and read back parsed. */
type Json<Value> = ColumnType<Value, string, string>;
type OptionalJson<Value> = ColumnType<
  Value | null,
  string | null | undefined,
  string | null
>;

export type IntentKind =
  'decision' | 'question' | 'message' | 'submission' | 'withdrawal';

/** In place of an intent's result, once its employee has signed out. */
export const ERASED = 'erased';

export interface Tables {
  accounts: {
    id: string;
    profile: Json<Account>;
    /** Changes when the index starts afresh, which ends every cursor. */
    epoch: Generated<string>;
    /** Nothing older raises an alert. */
    indexedSince: Generated<Date>;
    changesCursor: string | null;
    polledAt: Date | null;
    historyListedAt: Date | null;
    /** The `rights` under which the history was listed. */
    listedRights: string | null;
  };
  /** One for each sign-in. The id is that of its OAuth grant. */
  sessions: {
    id: string;
    accountId: string;
    encryptedCredential: string;
    createdAt: Generated<Date>;
  };
  /** oidc-provider's records. */
  tokens: {
    idHash: string;
    model: string;
    grantId: string | null;
    encryptedPayload: string;
    consumedAt: Date | null;
    expiresAt: Date;
  };
  /** The index: each employee's own copy of what they can see. */
  documents: {
    accountId: string;
    list: ListName;
    id: string;
    /** `missing` has left the ERP's lists and is yet to be read; `removed` only tells the changes feed. */
    status: Status | 'missing' | 'removed';
    /** Its place in its tab. */
    sortedAt: Date;
    /** Its place in a search, which a decision does not move. */
    startedAt: Date | null;
    kind: string | null;
    content: OptionalJson<unknown>;
    searchTexts: OptionalJson<Array<string | null>>;
    needsReading: boolean;
    /** Something can still be done with it, so it is read again now and then. */
    isOpen: Generated<boolean>;
    /** The ERP no longer has it. */
    isLastCopy: Generated<boolean>;
    /** Drawn before the ERP was asked, so that a slow, older answer cannot replace a newer one. */
    ticket: number;
    readAt: Generated<Date>;
    /** Drawn when what the app sees of it changed. */
    revision: number;
  };
  alerts: {
    position: Generated<number>;
    id: Generated<string>;
    accountId: string;
    /** What it is about. One event raises one alert. */
    event: string;
    list: ListName;
    documentId: string;
    /** An app is sent it only if it can show all of these. */
    kinds: string[];
    content: Json<AlertContent>;
    createdAt: Generated<Date>;
  };
  intents: {
    accountId: string;
    kind: IntentKind;
    key: string;
    documentId: string | null;
    lockNames: string[];
    body: Json<unknown>;
    /** Set before the first write to the ERP: whatever is needed to carry on from there. */
    checkpoint: OptionalJson<unknown>;
    /** A write has been sent, and no answer seen. */
    isWriting: Generated<boolean>;
    /** When the ERP will have finished with an unanswered write, one way or the other. */
    settlesAt: Date | null;
    result: OptionalJson<unknown>;
    createdAt: Generated<Date>;
  };
  uploads: {
    accountId: string;
    id: string;
    name: string;
    type: string;
    bytes: Buffer;
    isUsed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  pdfs: {
    documentId: string;
    version: string;
    bytes: Buffer;
    createdAt: Generated<Date>;
  };
  /** rate-limiter-flexible's own layout. */
  loginAttempts: {key: string; points: number; expire: number | null};
}
