import {ErpRefusal, ErpUnavailable, SessionEnded} from '../errors';
import {
  json2Result,
  OdooException,
  type OdooReply,
  type OdooServer,
  postJson,
  rpcResult,
  send,
  sessionCookie,
} from './http';

export type Secret = {sessionId: string} | {apiKey: string};
export type Values = Record<string, unknown>;
type Arguments = Values & {ids?: number[]; context?: Values};
export type Domain = unknown[];

/** Odoo's way to name the fields to read, with those of related records nested. */
export type Specification = Record<string, {fields?: Specification}>;

export const fields = (
  names: string,
  related: Record<string, Specification> = {},
): Specification => ({
  ...Object.fromEntries(names.split(/\s+/).map(name => [name, {}])),
  ...Object.fromEntries(
    Object.entries(related).map(([name, nested]) => [name, {fields: nested}]),
  ),
});

/** Pasted text can hold characters that Odoo's HTML and its database cannot. */
const storable = (_: string, value: unknown) =>
  typeof value === 'string'
    ? value
        .replace(/[\v\f]/g, '\n')
        .replace(/(?![\t\n\r])[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '')
    : value;

/** Calls Odoo as one user, through their session or their API key. */
export class Client {
  /** Odoo's own time, as of its last reply. */
  clock = new Date();

  /** The language of names and refusals. Odoo's own is English, whatever the user's. */
  language?: string;

  constructor(
    readonly server: OdooServer,
    public secret: Secret,
    private readonly onRotate?: (secret: Secret) => Promise<void>,
  ) {}

  private get headers() {
    return {
      'X-Odoo-Database': this.server.database,
      ...('apiKey' in this.secret
        ? {Authorization: `Bearer ${this.secret.apiKey}`}
        : sessionCookie(this.secret.sessionId)),
    };
  }

  private async accept(reply: OdooReply) {
    this.clock = new Date(
      reply.headers.get('Date')?.slice(0, 29) ?? Date.now(),
    );
    const {sessionId} = reply;
    if (
      sessionId &&
      'sessionId' in this.secret &&
      sessionId !== this.secret.sessionId
    ) {
      this.secret = {sessionId};
      await this.onRotate?.(this.secret);
    }
  }

  /** Arguments are named, which is all that an API key allows. `ids` are the records to act on. */
  async call<Result>(
    model: string,
    method: string,
    {ids, context, ...rest}: Arguments = {},
  ) {
    const kwargs = {...rest, context: {lang: this.language, ...context}};
    const hasKey = 'apiKey' in this.secret;
    const reply = await postJson(
      this.server,
      `${hasKey ? '/json/2' : '/web/dataset/call_kw'}/${model}/${method}`,
      hasKey
        ? {ids, ...kwargs}
        : {params: {model, method, args: ids ? [ids] : [], kwargs}},
      this.headers,
      storable,
    );
    const result = hasKey
      ? json2Result<Result>(reply)
      : rpcResult<Result>(reply);
    await this.accept(reply);
    return result;
  }

  /** A call that writes. Odoo undoes one that crashes, so that is a refusal, and no reason to try for ever. */
  async write<Result>(model: string, method: string, given: Arguments) {
    return this.call<Result>(model, method, given).catch(error => {
      throw error instanceof OdooException
        ? new ErpRefusal(`Odoo failed with ${error.type}. Try it in Odoo.`)
        : error;
    });
  }

  /** A search, unlike a read, leaves out what is gone or forbidden instead of failing. */
  async search<Row>(
    model: string,
    domain: Domain,
    specification: Specification,
    options: Arguments = {},
  ) {
    const {records} = await this.call<{records: Array<Row & {id: number}>}>(
      model,
      'web_search_read',
      {
        domain,
        specification,
        ...options,
      },
    );
    return records;
  }

  /** For thousands of rows, which it reads in a third of the time. A related record comes as its id. */
  searchFlat<Row>(model: string, domain: Domain, names: string[]) {
    return this.call<Row[]>(model, 'search_read', {
      domain,
      fields: names,
      load: null,
    });
  }

  searchIds(model: string, domain: Domain) {
    return this.call<number[]>(model, 'search', {domain});
  }

  /** Creates a record and reads it back. */
  async create<Row>(
    model: string,
    vals: Values,
    specification: Specification = {},
  ) {
    const [row] = await this.write<[Row & {id: number}]>(model, 'web_save', {
      ids: [],
      vals,
      specification,
    });
    return row;
  }

  /** Fills in one of Odoo's dialogs and presses a button of it. */
  async runWizard(model: string, values: Values, button: string) {
    const {id} = await this.create(model, values);
    await this.write(model, button, {ids: [id]});
  }

  /** Needs a session: an API key does not open reports. */
  async renderReport(report: string, id: number) {
    const reply = await send(this.server, `/report/pdf/${report}/${id}`, {
      headers: this.headers,
    });
    if (reply.headers.get('Location')?.includes('/web/login')) {
      throw new SessionEnded('The session has expired.');
    }
    if (reply.status === 500) {
      // Such as when a receipt that it appends is damaged.
      throw new ErpRefusal('Odoo could not make the PDF.');
    }
    if (reply.headers.get('Content-Type') !== 'application/pdf') {
      throw new ErpUnavailable(`Odoo answered ${reply.status} with no PDF.`);
    }
    await this.accept(reply);
    return reply.body;
  }

  /** An API key belongs to its owner, and is left as it is. */
  async signOut() {
    if ('sessionId' in this.secret) {
      await postJson(
        this.server,
        '/web/session/destroy',
        {params: {}},
        this.headers,
      );
    }
  }
}
