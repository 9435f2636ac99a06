// Bundled into a page by test/browser/portContracts.spec.ts.
import type { Services } from '../../src/runtime/Services';
import { createBrowserDevice } from './browserDevice';
import { PORT_CONTRACTS } from './portContracts';

declare global {
  interface Window {
    /** Maps the name of each case to what it observed, or to the error that it threw. */
    runPortContract(portName: string): Promise<Record<string, unknown>>;
  }
}

async function clearStorage({ recordStore, cacheStore }: Services): Promise<void> {
  for (const store of [recordStore, cacheStore]) await store.removeMany(await store.getAllKeys());
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const name of rootDirectory.keys())
    await rootDirectory.removeEntry(name, { recursive: true });
}

window.runPortContract = async (portName) => {
  const observations: Record<string, unknown> = {};
  for (const contractCase of PORT_CONTRACTS[portName] ?? []) {
    const device = createBrowserDevice(document.body.appendChild(document.createElement('div')));
    await clearStorage(device.services);
    observations[contractCase.name] = await Promise.resolve(contractCase.run(device)).catch(String);
    device.unmount();
  }
  return observations;
};
