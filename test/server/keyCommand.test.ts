import { ApiClient } from './support/ApiClient';
import { describeBackend } from './support/describeBackend';

describeBackend('the key command', (fixture) => {
  async function runKeyCommand(...args: string[]) {
    const command = fixture.backend.spawnCommand('keyCommand', args);
    const exitCode = await command.exitCode;
    const { output } = command;
    return { exitCode, output, lastLine: output.trimEnd().split('\n').at(-1) ?? '' };
  }

  const createClient = (libraryKey: string) => new ApiClient(fixture.serverUrl, libraryKey);
  const getStatus = async (libraryKey: string) =>
    (await createClient(libraryKey).sendRequest('GET', '/files')).status;

  it('makes a library and prints its key last, without an argument', async () => {
    const { exitCode, lastLine } = await runKeyCommand();
    expect(exitCode).toBe(0);
    expect(await getStatus(lastLine)).toBe(200);
  });

  it('lists libraries by name and without their keys', async () => {
    const { lastLine: libraryKey } = await runKeyCommand('create', 'Wind quintet');
    const { output } = await runKeyCommand('list');
    expect(output).toMatch(/\tactive\t.*\tWind quintet\n/);
    expect(output).not.toContain(libraryKey);
  });

  it('reissues a key that opens the same files, and locks the old one out', async () => {
    const { libraryId, libraryKey: oldKey } = await fixture.backend.createLibrary();
    const fileId = await createClient(oldKey).uploadFile('content');

    const { lastLine: newKey } = await runKeyCommand('reissue', libraryId);

    expect(await getStatus(oldKey)).toBe(401);
    expect(await createClient(newKey).listFiles()).toMatchObject([{ id: fileId }]);
  });

  it('revokes a key', async () => {
    const { libraryId, libraryKey } = await fixture.backend.createLibrary();
    await runKeyCommand('revoke', libraryId);
    expect(await getStatus(libraryKey)).toBe(401);
  });

  it.each([
    [['reissue', 'unknown'], 'There is no library unknown'],
    [['revoke'], 'Usage:'],
    [['delete'], 'Usage:'],
  ])('explains the arguments %j', async (args, expectedMessage) => {
    const { exitCode, output } = await runKeyCommand(...args);
    expect(exitCode).toBe(1);
    expect(output).toContain(expectedMessage);
  });
});
