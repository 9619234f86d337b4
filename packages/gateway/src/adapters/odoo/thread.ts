import {type Message, openQuestion} from '@companion/contract';
import {fields} from './Client';
import {htmlToText, textToHtml} from './html';
import {builtInId} from './references';
import type {Session} from './user';
import {
  NAMED,
  type Named,
  type Optional,
  type Person,
  toInstant,
} from './values';

const SUBJECTS = {
  approve: 'Approved',
  reject: 'Rejected',
  question: 'Question',
  answer: 'Answer',
  reminder: 'Reminder',
  notice: 'Notice',
  replaces: 'Second try',
  replacedBy: 'Asked again',
};
export type NoteKind = keyof typeof SUBJECTS;

const PLAIN_REMINDER = 'This is still waiting for a decision.';

export interface MessageRow {
  id: number;
  create_date: string;
  author_id: Optional<Named>;
  body: string;
  message_type: string;
  message_id: Optional<string>;
  subtype_id: Optional<number>;
  mail_activity_type_id: Optional<number>;
  partner_ids: number[];
}
export const MESSAGE = fields(
  'create_date body message_type message_id subtype_id mail_activity_type_id partner_ids',
  {author_id: NAMED},
);

export interface Event {
  /** Orders events that share a second. */
  id: number;
  at: string;
  author: Person;
}

/** An entry of a document's history in Odoo. */
export interface Entry extends Event {
  html: string;
  /**
   * A `change` is Odoo's record that tracked fields changed. Which ones is hidden from API keys,
   * and written in the acting user's language, so only its subtype is relied on.
   */
  type: 'change' | 'system' | 'written';
  subtypeId?: number;
  isNote: boolean;
  activityTypeId?: number;
  hasRecipients: boolean;
  /** On a note that the gateway posted. */
  mark?: {kind: string; key: string};
}

// A note's kind and key travel in its Message-ID, which Odoo keeps and shows to nobody.
const messageIdOf = (kind: NoteKind, key: string, recordId: number) =>
  `<${kind}.${key}.${recordId}@companion>`;

/** A search term for the notes of one kind. */
export const hasMark = (kind: NoteKind) => [
  'message_id',
  '=like',
  `<${kind}.%@companion>`,
];

function markOf(messageId: Optional<string>) {
  const [, kind, key] =
    /^<(\w+)\.(.+)\.\d+@companion>$/.exec(messageId || '') ?? [];
  return kind && key ? {kind, key} : undefined;
}

function typeOf({message_type: type, body}: MessageRow): Entry['type'] {
  if (type !== 'notification') {
    return 'written';
  }
  return body ? 'system' : 'change';
}

/** Gives the function that turns a document's messages into entries, oldest first. */
export async function threadReader({odoo}: Session) {
  const note = await builtInId(odoo, 'mail.mt_note');
  return (rows: MessageRow[]) =>
    rows
      .map((row): Entry => ({
        id: row.id,
        at: toInstant(row.create_date),
        author: row.author_id
          ? {id: row.author_id.id, name: row.author_id.display_name}
          : {id: 0, name: 'Odoo'},
        html: row.body,
        type: typeOf(row),
        subtypeId: row.subtype_id || undefined,
        isNote: !row.subtype_id || row.subtype_id === note,
        activityTypeId: row.mail_activity_type_id || undefined,
        hasRecipients: row.partner_ids.length > 0,
        mark: markOf(row.message_id),
      }))
      .sort((one, other) => one.id - other.id);
}

export const entriesAfter = (thread: Entry[], entry?: Event) =>
  thread.filter(({id}) => id > (entry?.id ?? 0));

const COMMENT_WINDOW_MS = 10 * 60_000;

/** A decision's comment: the one sent from the app, or what the decider wrote in Odoo just after. */
export function commentOn(
  thread: Entry[],
  decision: Event,
  kind: 'approve' | 'reject',
) {
  const comment = entriesAfter(thread, decision).find(
    ({type, author, mark, at}) =>
      type === 'written' &&
      author.id === decision.author.id &&
      (mark
        ? mark.kind === kind
        : Date.parse(at) - Date.parse(decision.at) <= COMMENT_WINDOW_MS),
  );
  return comment && htmlToText(comment.html);
}

/** Questions, answers and reminders. What the requester writes in Odoo answers an open question. */
export function conversationOf(thread: Entry[], requester: Person) {
  const messages: Message[] = [];
  for (const {id, at, author, html, type, mark} of thread) {
    const isReply =
      type === 'written' &&
      author.id === requester.id &&
      openQuestion(messages);
    const kind = mark?.kind ?? (isReply && 'answer');
    if (kind === 'question' || kind === 'answer' || kind === 'reminder') {
      const text = htmlToText(html);
      messages.push({
        id: String(id),
        clientId: mark?.key,
        kind,
        authorName: author.name,
        text: kind === 'reminder' && text === PLAIN_REMINDER ? '' : text,
        sentAt: at,
      });
    }
  }
  return messages;
}

export interface Note {
  kind: NoteKind;
  key: string;
  text: string;
}

interface Target {
  model: string;
  recordId: number;
  thread: Entry[];
}

/** Posts an internal note, which no supplier's portal shows, unless the thread already has it. */
export async function postNote(
  {odoo, user}: Session,
  {model, recordId, thread}: Target,
  {kind, key, text}: Note,
  recipients: Person[] = [],
) {
  if (
    thread.some(
      ({mark, author}) =>
        mark?.kind === kind && mark.key === key && author.id === user.partnerId,
    )
  ) {
    return;
  }
  await odoo.write(model, 'message_post', {
    ids: [recordId],
    subject: SUBJECTS[kind],
    body: textToHtml(text || PLAIN_REMINDER),
    body_is_html: true,
    message_type: 'comment',
    subtype_xmlid: 'mail.mt_note',
    message_id: messageIdOf(kind, key, recordId),
    partner_ids: recipients
      .map(({id}) => id)
      .filter(id => id && id !== user.partnerId),
  });
}
