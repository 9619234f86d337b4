import type {FastifyBaseLogger} from 'fastify';
import type {LimitFunction} from 'p-limit';
import type {Account, Adapter, Connection} from './adapters/Adapter';
import type {createBackground, createSharedRuns} from './background';
import type {Database} from './database/openDatabase';
import type {Keys} from './keys';
import type {Settings} from './settings';

/** What all of one process's work shares. None of it outlasts a restart: that is the database's job. */
export interface Gateway extends Database {
  settings: Settings;
  adapter: Adapter;
  keys: Keys;
  log: FastifyBaseLogger;
  background: ReturnType<typeof createBackground>;
  sharedRuns: ReturnType<typeof createSharedRuns>;
  pdfQueues: Record<'rendering' | 'ahead', LimitFunction>;
}

/** One signed-in employee, for one piece of work. */
export interface Caller extends Gateway {
  sessionId: string;
  account: Account;
  erp: Connection;
}
