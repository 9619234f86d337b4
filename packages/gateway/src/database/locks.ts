import {DatabaseError, type Pool} from 'pg';
import {tryAgainIn} from '../tryAgain';

const LOCK_NOT_AVAILABLE = '55P03';
const WAIT = '20s';

/**
 * Runs work under named locks that all processes share. PostgreSQL frees them if this process dies.
 * The pool must be one that the work does not use, or the holders could leave it no connection.
 */
export const locksOn =
  (pool: Pool) =>
  async <Result>(names: string[], work: () => Promise<Result>) => {
    const client = await pool.connect();
    try {
      await client.query(`begin; set local lock_timeout = '${WAIT}'`);
      await client
        .query(
          // Always in the same order, so that no two holders wait for each other.
          'select pg_advisory_xact_lock(hashtextextended(name, 0)) from unnest($1::text[]) as name',
          [names.toSorted()],
        )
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
