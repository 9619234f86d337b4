import {DatabaseError, type Pool} from 'pg';
import {tryAgainIn} from '../tryAgain';

const LOCK_NOT_AVAILABLE = '55P03';
const WAIT = '20s';

/**
 * Runs work under a named lock that all processes share. PostgreSQL frees it if this process dies.
 * The pool must be one that the work does not use, or the holders could leave it no connection.
 */
export const locksOn =
  (pool: Pool) =>
  async <Result>(name: string, work: () => Promise<Result>) => {
    const client = await pool.connect();
    try {
      await client.query(`begin; set local lock_timeout = '${WAIT}'`);
      await client
        .query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name])
        .catch(error => {
          throw error instanceof DatabaseError &&
            error.code === LOCK_NOT_AVAILABLE
            ? tryAgainIn(5, 'busy', 'The ERP is still busy with this document.')
            : error;
        });
      return await work();
    } finally {
      await client.query('rollback').then(
        () => client.release(),
        error => client.release(error),
      );
    }
  };
