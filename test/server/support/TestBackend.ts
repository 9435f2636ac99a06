import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { bundleServer } from '../../../scripts/serverBundle';
import { createLibrary } from '../../../server/storage/libraries';
import { Postgres } from '../../../server/storage/Postgres';
import { ServerProcess } from './ServerProcess';
import { createTestDatabase } from './testDatabase';

/** Inside the project, so that the bundle finds its packages. */
const BUILD_DIRECTORY = path.resolve('build');

/** The variables from which `pg` fills in what a URL omits. */
const DRIVER_VARIABLE_PATTERN = /^(PG.*|USER|HOME)$/;

/** The server, built as for production, on a throw-away database. */
export class TestBackend {
  readonly postgres: Postgres;
  private readonly processes: ServerProcess[] = [];

  private constructor(
    readonly database: Awaited<ReturnType<typeof createTestDatabase>>,
    /** Stands for dist/: the server serves its `web` subdirectory. */
    readonly directory: string,
  ) {
    this.postgres = new Postgres(database.url);
  }

  static async create(): Promise<TestBackend> {
    await mkdir(BUILD_DIRECTORY, { recursive: true });
    const directory = await mkdtemp(path.join(BUILD_DIRECTORY, 'test-backend-'));
    await bundleServer(path.join(directory, 'server'));
    return new TestBackend(await createTestDatabase(), directory);
  }

  /** The process inherits none of the server's settings from the environment of the tests. */
  spawnCommand(name: 'main' | 'keyCommand', args: string[] = [], env: NodeJS.ProcessEnv = {}) {
    const scriptPath = path.join(this.directory, 'server', `${name}.mjs`);
    const inherited = Object.entries(process.env).filter(([key]) =>
      DRIVER_VARIABLE_PATTERN.test(key),
    );
    const defaults = {
      ...Object.fromEntries(inherited),
      DATABASE_URL: this.database.url,
      PORT: '0',
    };
    const serverProcess = new ServerProcess([scriptPath, ...args], { ...defaults, ...env });
    this.processes.push(serverProcess);
    return serverProcess;
  }

  /** Starts an instance on a free loopback port. */
  async startServer(env?: NodeJS.ProcessEnv): Promise<{ url: string; process: ServerProcess }> {
    const serverProcess = this.spawnCommand('main', [], env);
    return { url: await serverProcess.waitUntilListening(), process: serverProcess };
  }

  /** A server or a command must have migrated the database. */
  createLibrary() {
    return createLibrary(this.postgres, 'Test');
  }

  /** Counts the rows of complete and partial uploads. */
  async countChunks(libraryId: string): Promise<number> {
    const { count } = await this.postgres.queryRow<{ count: number }>(
      'SELECT count(*)::int FROM blob_chunks JOIN blobs ON id = blob_id WHERE library_id = $1',
      [libraryId],
    );
    return count;
  }

  async stop(): Promise<void> {
    await Promise.all(this.processes.map((running) => running.sendSignal('SIGKILL')));
    await this.postgres.close();
    await this.database.drop();
    await rm(this.directory, { recursive: true });
  }
}
