import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';
import { ApiError } from '../ApiError';

export const CONNECTION_TIMEOUT_MS = 15_000;
/** Below the app's 60 s watchdog, so that a stalled database is reported as such. */
const QUERY_TIMEOUT_MS = 30_000;
/** The SQLSTATE classes for connection failures, exhausted resources and shutdown. */
const OUTAGE_STATE_PATTERN = /^(08|53|57)/;

function rethrowDriverError(cause: unknown): never {
  if (cause instanceof DatabaseError && !OUTAGE_STATE_PATTERN.test(cause.code ?? '')) throw cause;
  throw new ApiError('databaseUnavailable', 'The database is unavailable', { cause });
}

/** Runs statements on the pool, or on the connection of one transaction. */
export class Sql {
  constructor(private readonly client: Pool | PoolClient) {}

  async queryRows<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    return (await this.client.query<Row>(text, values).catch(rethrowDriverError)).rows;
  }

  /** For a statement that always returns a row. */
  async queryRow<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row> {
    const [row] = await this.queryRows<Row>(text, values);
    if (!row) throw new Error(`Expected a row from: ${text}`);
    return row;
  }
}

export class Postgres extends Sql {
  private readonly pool: Pool;

  constructor(databaseUrl: string) {
    const pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      // Releases the locks of an instance that has lost its connection during a transaction.
      idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    });
    // Without listeners a lost connection ends the process. The pool replaces the connection, and
    // any query that was using it rejects.
    pool.on('error', () => undefined);
    pool.on('connect', (client) => client.on('error', () => undefined));
    super(pool);
    this.pool = pool;
  }

  /**
   * Runs `work` in a transaction that holds the library's lock. The lock serializes the quota check,
   * deduplication and the deletion of blobs across all instances.
   */
  async runWithLibraryLock<Result>(
    libraryId: string,
    work: (sql: Sql) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch(rethrowDriverError);
    const sql = new Sql(client);
    try {
      await sql.queryRows('BEGIN');
      await sql.queryRows('SELECT FROM libraries WHERE id = $1 FOR NO KEY UPDATE', [libraryId]);
      const result = await work(sql);
      await sql.queryRows('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls back, and also works when the connection is the problem.
      client.release(true);
      throw error;
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
