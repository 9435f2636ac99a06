import { MIB } from '../protocol/units';
import { migrateDatabase } from './migrateDatabase';
import { CommandError, runCommand } from './runCommand';
import { parseSettings } from './settings';
import {
  createLibrary,
  listLibraries,
  reissueKey,
  revokeKey,
  type IssuedKey,
} from './storage/libraries';
import { Postgres, type Sql } from './storage/Postgres';
import { getUsedBytes } from './storage/quota';

const USAGE = `Usage: npm run -s server:key -- [COMMAND]

  create [NAME]  Make a library and print its key (the default)
  list           List the libraries
  reissue ID     Print a new key for a library; its old key stops working
  revoke ID      Lock a library until its key is reissued; its files are kept`;

/** The key is the last line, for scripts. */
function printKey({ libraryId, libraryKey }: IssuedKey): void {
  console.log(`Library ${libraryId}\nKeep its key safe. It cannot be shown again:\n${libraryKey}`);
}

async function printLibraries(sql: Sql): Promise<void> {
  const libraries = await listLibraries(sql);
  if (libraries.length === 0) console.log('There are no libraries.');
  for (const { id, name, hasKey, createdAt } of libraries) {
    const usage = `${((await getUsedBytes(sql, id)) / MIB).toFixed(1)} MiB`;
    const creationDate = createdAt.toISOString().slice(0, 'YYYY-MM-DD'.length);
    console.log([id, hasKey ? 'active' : 'revoked', creationDate, usage, name].join('\t'));
  }
}

async function requireLibraryId(sql: Sql, libraryId: string | undefined): Promise<string> {
  if (libraryId === undefined) throw new CommandError(USAGE);
  if (!(await listLibraries(sql)).some(({ id }) => id === libraryId)) {
    throw new CommandError(`There is no library ${libraryId}. The "list" command shows the IDs.`);
  }
  return libraryId;
}

async function executeCommand(sql: Sql, command: string, argument?: string): Promise<void> {
  switch (command) {
    case 'create':
      printKey(await createLibrary(sql, argument ?? 'Library'));
      break;
    case 'list':
      await printLibraries(sql);
      break;
    case 'reissue':
      printKey(await reissueKey(sql, await requireLibraryId(sql, argument)));
      break;
    case 'revoke':
      await revokeKey(sql, await requireLibraryId(sql, argument));
      console.log('The key is revoked.');
      break;
    default:
      throw new CommandError(USAGE);
  }
}

await runCommand(async () => {
  const [command = 'create', argument, ...extraArguments] = process.argv.slice(2);
  if (extraArguments.length > 0) throw new CommandError(USAGE);
  const { databaseUrl } = parseSettings(process.env);
  await migrateDatabase(databaseUrl);
  const postgres = new Postgres(databaseUrl);
  await executeCommand(postgres, command, argument).finally(() => postgres.close());
});
