import type * as z from 'zod';
import type {
  Absence,
  ApprovalItem,
  Attachment,
  BookedLeave,
  DecisionAction,
  EFormTemplate,
  Employee,
  ExpenseOptions,
  Feature,
  FiledRequest,
  RouteReply,
  routes,
  Submission,
  WorkCalendar,
} from '@companion/contract';
import type {FileContent} from '@companion/server';

/** What `adapters/NAME/index.ts` exports as `adapter`. The setting `GATEWAY_ADAPTER=NAME` chooses it. */
export interface AdapterDefinition<Settings extends z.ZodObject = z.ZodObject> {
  /** Its environment variables. Each issue's message follows the variable's name: "must be an address". */
  settings: Settings;
  create(settings: z.output<Settings>): Adapter;
}

/**
 * One ERP. It keeps no state: the gateway has the locks, the index, the checks and the retries.
 * Any method may throw the errors of `./errors`, and none may wait for ever.
 */
export interface Adapter {
  /** As the login page names it, such as "Odoo". */
  erpName: string;
  /** `address` is the person's own IP address. */
  signInWithPassword(given: {
    login: string;
    password: string;
    address: string;
  }): Promise<{credential: Credential} | {challenge: Credential}>;
  /** The second step, after a `challenge`. A wrong code leaves the challenge usable. */
  signInWithCode?(given: {
    challenge: Credential;
    code: string;
    address: string;
  }): Promise<Credential>;
  signInWithKey?(given: {key: string; address: string}): Promise<Credential>;
  /** Makes no call. If the ERP replaces the credential, use the new one and await `onRenewed`. */
  connect(
    credential: Credential,
    onRenewed: (credential: Credential) => Promise<void>,
  ): Connection;
}

/** Opaque to the gateway, which stores it encrypted. Never a password. */
export type Credential = string;

/** The ERP as one employee sees it. It lives for one piece of work, and reads documents afresh each time. */
export interface Connection {
  /** `group` is the setting that limits mobile access, in the ERP's own terms. */
  readAccount(group?: string): Promise<Account>;
  /** Ends the ERP's session. A key that the person made is left alone. */
  signOut(): Promise<void>;

  /**
   * What may have changed since a cursor; an id too many does no harm. Without a cursor, only a cursor for now.
   * It is polled, so it should cost one call when nothing has changed, and may then miss edits that leave
   * status and messages alone. With `thorough` it misses none. It need never show deletions or lost rights.
   */
  listChanges(
    cursor: string | undefined,
    options: {thorough: boolean},
  ): Promise<{approvalIds: string[]; requestIds: string[]; cursor: string}>;
  /** Everything that waits for the employee. Called before each list, so it reads no content. */
  listPending(): Promise<Summary[]>;
  /** Everything that reads as approved or rejected for them, whoever decided it. The first list waits for it. */
  listDecided(): Promise<Summary[]>;
  /** All of the employee's own requests. */
  listRequestIds(): Promise<string[]>;
  /** Those of the ids that still exist and that the employee may still read. */
  filterVisible(list: ListName, ids: string[]): Promise<string[]>;
  /** Up to 100. An id may be any text that a caller sent. */
  readApprovals(ids: string[]): Promise<Reading<ErpApproval>>;
  readRequests(ids: string[]): Promise<Reading<ErpRequest>>;

  /** Only for an item with `hasPdf`. */
  renderPdf(approvalId: string): Promise<Buffer>;
  /** The gateway has just read the document, and found the attachment on it. */
  readAttachment(attachmentId: string): Promise<Buffer>;

  /** Acts, with no checks: the gateway holds the lock, has just compared the item, and will read it back. */
  decide(
    approval: ErpApproval,
    action: DecisionAction,
    comment: string,
  ): Promise<void>;
  /** Writes in the document's history, unless a note with this key is there. `id` is an item's or a request's. */
  postNote(id: string, note: Note): Promise<void>;
  /**
   * Files a request that has passed the contract's rules, and gives its id. Called again with the same
   * `localId`, it finishes what is left and files nothing twice. An `ErpRefusal` must leave nothing behind.
   */
  submit(
    submission: Submission,
    readFile: (uri: string) => Promise<FileContent>,
  ): Promise<string>;
  /** The gateway holds the lock, and has just seen that it is pending. */
  withdraw(requestId: string): Promise<void>;

  // Each of these is called only if the account has the feature that needs it.
  listLeaveTypes?(): Promise<RouteReply<typeof routes.listLeaveTypes>>;
  getCalendar?(from: string, to: string): Promise<WorkCalendar>;
  listBookedLeave?(): Promise<BookedLeave[]>;
  listAbsences?(from: string, to: string): Promise<Absence[]>;
  getExpenseOptions?(): Promise<ExpenseOptions>;
  listEFormTemplates?(): Promise<EFormTemplate[]>;
}

export interface Account extends Omit<Employee, 'features' | 'changeTags'> {
  /** The gateway adds its own: alerts, approvalChanges, wideSearch, requestSearch and decodedFileNames. */
  features: Feature[];
  /** True if no group was named. */
  isInGroup: boolean;
  /** Any text that changes with the employee's roles. Their history is then listed afresh. */
  rights: string;
  /** An IANA name. It decides which day is today for them. */
  timeZone: string;
}

/** A document has the same id in both lists, and for every employee: the id is what is locked. */
export type ListName = 'approvals' | 'requests';

/** Enough to count and order items before they are read. */
export interface Summary {
  id: string;
  status: 'pending' | 'approved' | 'rejected';
  /** `routedAt` if it is pending, or else `decidedAt`. */
  at: string;
}

/** An id in neither list is one that the employee may not see, and the gateway forgets it. */
export interface Reading<Document> {
  found: Document[];
  /** Deleted, or taken back to a draft. The gateway shows its last copy of a pending one as withdrawn. */
  withdrawnIds: string[];
}

export type ErpAttachment = Omit<Attachment, 'url'>;

/** Its `version` is a hash of the content and attachments: never of state, steps, messages or the PDF's bytes. */
export interface ErpApproval extends Omit<
  ApprovalItem,
  'pdfUrl' | 'pdfBytes' | 'attachments'
> {
  hasPdf: boolean;
  attachments: ErpAttachment[];
  /**
   * This employee's latest decision in the ERP's history, even if the item is pending again. Each has its
   * own id: a new one is the only proof that `decide` took effect.
   */
  lastDecision?: {id: string; action: DecisionAction};
}

/**
 * The gateway fills in `localId`, `remindAfter` and each attachment's `url` and `uri`.
 * In the payload, `attachmentUri` and `receiptUri` hold the `id` of one of the attachments.
 */
export type ErpRequest = FiledRequest extends infer Request
  ? Request extends FiledRequest
    ? Omit<Request, 'attachments'> &
        RequestParts & {attachments: ErpAttachment[]}
    : never
  : never;

export interface RequestParts {
  /** If it is decided under other ids than its own, such as line by line. Withdrawing it locks them all. */
  approvalIds?: string[];
}

export interface Note {
  /** A decision's comment, which may be empty; one of `messages`; or the gateway's own `notice`. */
  kind: DecisionAction | 'question' | 'answer' | 'reminder' | 'notice';
  /** A UUID. It comes back as the message's `clientId`. */
  key: string;
  /** Plain text. */
  text: string;
}
