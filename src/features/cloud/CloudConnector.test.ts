import {
  createDirectoryLibrary,
  installFakeClock,
  openDeviceStorage,
} from '../../../test/support/CloudDevice';
import { CloudError } from '../../core/CloudError';
import { CloudConnector } from './CloudConnector';

const CREDENTIALS = { baseUrl: 'https://example.com', libraryKey: 'abc123' };

async function createDevice() {
  installFakeClock();
  const storage = await openDeviceStorage();
  const store = createDirectoryLibrary().createStore(storage.fileStore);
  const secrets: string[] = [];
  const credentialStore = {
    readSecret: () => Promise.resolve(secrets.at(-1) ?? null),
    writeSecret: (secret: string) => Promise.resolve(void secrets.push(secret)),
    deleteSecret: () => Promise.resolve(void secrets.splice(0)),
  };
  async function launchApp(): Promise<CloudConnector> {
    const services = { createCloudStore: () => store, credentialStore };
    const connector = new CloudConnector(services, storage);
    await connector.loadCredentials();
    return connector;
  }
  return { store, secrets, launchApp };
}

it('reconnects at launch without the network', async () => {
  const { store, launchApp } = await createDevice();
  await (await launchApp()).connectToServer(CREDENTIALS);
  jest.spyOn(store, 'getLibrary').mockRejectedValue(new CloudError('unreachable'));

  const { session, credentials } = (await launchApp()).state.getState();

  expect(session?.store).toBe(store);
  expect(credentials).toMatchObject(CREDENTIALS);
});

it('keeps the connection when a new key is refused', async () => {
  const { store, launchApp } = await createDevice();
  const connector = await launchApp();
  await connector.connectToServer(CREDENTIALS);
  jest.spyOn(store, 'getLibrary').mockRejectedValue(new CloudError('unauthorized'));

  await expect(connector.connectToServer({ ...CREDENTIALS, libraryKey: 'ff' })).rejects.toThrow();

  expect((await launchApp()).state.getState().credentials).toMatchObject(CREDENTIALS);
});

it('forgets the key on disconnecting', async () => {
  const { secrets, launchApp } = await createDevice();
  const connector = await launchApp();
  await connector.connectToServer(CREDENTIALS);

  await connector.disconnectFromServer();

  expect(secrets).toEqual([]);
  expect(connector.state.getState().session).toBeNull();
});

it('reports saved credentials that it cannot read, and keeps them', async () => {
  const { secrets, launchApp } = await createDevice();
  secrets.push('{"base');
  expect((await launchApp()).state.getState().status).toBe('failed');
  expect(secrets).toHaveLength(1);
});
