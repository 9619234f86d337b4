import type {Adapter, AdapterPayload} from 'oidc-provider';

/** oidc-provider's records, in memory, by model and id. The provider checks expiry itself. */
export class TokenStore {
  private readonly models = new Map<string, Map<string, AdapterPayload>>();

  recordsOf(model: string) {
    const records = this.models.get(model) ?? new Map<string, AdapterPayload>();
    this.models.set(model, records);
    return records;
  }

  adapterFor = (model: string): Adapter => {
    const records = this.recordsOf(model);
    const findBy = (key: 'uid' | 'userCode') => async (value: string) =>
      [...records.values()].find(record => record[key] === value);
    return {
      find: async id => records.get(id),
      findByUid: findBy('uid'),
      findByUserCode: findBy('userCode'),
      async upsert(id, payload) {
        records.set(id, payload);
      },
      async consume(id) {
        Object.assign(records.get(id) ?? {}, {
          consumed: Math.floor(Date.now() / 1000),
        });
      },
      async destroy(id) {
        records.delete(id);
      },
      async revokeByGrantId(grantId) {
        for (const [id, record] of records) {
          if (record.grantId === grantId) {
            records.delete(id);
          }
        }
      },
    };
  };
}
