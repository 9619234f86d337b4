export const DATABASE = 'demo';
export const PASSWORD = 'demo';

export type Values = Record<string, unknown>;

/** Posts to one of Odoo's JSON-RPC routes. */
export async function postRpc<Result>(
  url: string,
  params: Values,
  cookie = '',
) {
  const reply = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Cookie: cookie},
    body: JSON.stringify({params}),
  });
  const {result, error} = (await reply.json()) as {
    result: Result;
    error?: {data: {message: string}};
  };
  if (error) {
    throw new Error(`Odoo: ${error.data.message}`);
  }
  return {result, cookies: reply.headers.getSetCookie()};
}

/** Acts in Odoo as one user, as its desktop pages would. It shares nothing with the gateway. */
export class OdooClient {
  private constructor(
    readonly url: string,
    readonly userId: number,
    readonly cookie: string,
  ) {}

  static async signIn(url: string, login: string, password = PASSWORD) {
    const {result, cookies} = await postRpc<{uid: number}>(
      `${url}/web/session/authenticate`,
      {db: DATABASE, login, password},
    );
    const cookie = cookies.map(header => header.split(';')[0]).join('; ');
    return new OdooClient(url, result.uid, cookie);
  }

  async post<Result>(path: string, params: Values) {
    return (await postRpc<Result>(this.url + path, params, this.cookie)).result;
  }

  call<Result>(
    model: string,
    method: string,
    args: unknown[] = [],
    kwargs: Values = {},
  ) {
    return this.post<Result>(`/web/dataset/call_kw/${model}/${method}`, {
      model,
      method,
      args,
      kwargs,
    });
  }

  create(model: string, values: Values) {
    return this.call<number>(model, 'create', [values]);
  }

  write(model: string, ids: number | number[], values: Values) {
    return this.call(model, 'write', [[ids].flat(), values]);
  }

  search<Row>(model: string, domain: unknown[], fields: string[]) {
    return this.call<Array<Row & {id: number}>>(
      model,
      'search_read',
      [domain, fields],
      {
        order: 'id',
        context: {active_test: false},
      },
    );
  }

  /** The first record that matches. */
  async find<Row>(model: string, domain: unknown[], fields = ['id']) {
    const [row] = await this.search<Row>(model, domain, fields);
    if (!row) {
      throw new Error(`No ${model} matches ${JSON.stringify(domain)}.`);
    }
    return row;
  }

  read<Row>(model: string, id: number, fields: string[]) {
    return this.find<Row>(model, [['id', '=', id]], fields);
  }

  async idByName(model: string, name: string) {
    return (await this.find(model, [['name', '=', name]])).id;
  }

  /** The id behind an external id such as `base.group_user`. */
  async ref(externalId: string) {
    const [, id] = await this.call<[string, number]>(
      'ir.model.data',
      'check_object_reference',
      externalId.split('.'),
    );
    return id;
  }

  async employeeId() {
    return (
      await this.find('hr.employee.public', [['user_id', '=', this.userId]])
    ).id;
  }

  setParameter(key: string, value: string) {
    return this.call('ir.config_parameter', 'set_param', [key, value]);
  }
}
