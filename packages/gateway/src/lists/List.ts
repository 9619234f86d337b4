import type {ApprovalStep, Message, Status} from '@companion/contract';
import type {AlertContent} from '@companion/server';
import type {ListName, Reading} from '../adapters/Adapter';
import type {Caller} from '../Gateway';

export interface Content {
  id: string;
  status: Status;
}

export interface NewAlert {
  event: string;
  content: AlertContent;
  /** The kind of request that it is about. */
  requestKind?: string;
}

/** What differs between the approvals and the requests in the index. */
export interface List<Document extends Content> {
  name: ListName;
  read(caller: Caller, ids: string[]): Promise<Reading<Document>>;
  columnsOf(document: Document): {
    sortedAt: string;
    startedAt: string;
    kind: string | null;
    isOpen: boolean;
    searchTexts: Array<string | null | undefined>;
  };
  /** What is shown of a pending document that the ERP no longer has. */
  asWithdrawn(document: Document, at: string): Document;
  /** With no earlier copy to compare with, only what `isRecent` is news. */
  alertsOf(
    document: Document,
    earlier: Document | undefined,
    isRecent: (time?: string | null) => boolean,
  ): NewAlert[];
}

export const skipWaiting = (steps: ApprovalStep[]) =>
  steps.map((step): ApprovalStep =>
    step.status === 'waiting' ? {...step, status: 'skipped'} : step,
  );

interface WithMessages {
  messages?: Message[] | null;
}

export const newMessagesIn = (
  {messages}: WithMessages,
  earlier: WithMessages | undefined,
  isRecent: (time: string) => boolean,
) =>
  (messages ?? []).filter(({id, sentAt}) =>
    earlier ? !earlier.messages?.some(old => old.id === id) : isRecent(sentAt),
  );
