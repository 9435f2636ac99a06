import { createStore, type ReadableStore } from '../core/store';
import { ViewerClient } from '../core/ViewerClient';
import type { Runtime } from '../runtime/RuntimeContext';
import type { Services } from '../runtime/Services';
import type { CollectionDefinition, StoredRecord } from '../storage/collectionDefinition';
import { Database } from '../storage/Database';
import { BOOKMARKS } from '../storage/schemas/bookmark';
import { DISPLAY_SETTINGS } from '../storage/schemas/displaySettings';
import { DOCUMENTS } from '../storage/schemas/document';
import { GESTURE_SETTINGS } from '../storage/schemas/gestureSettings';
import { PEDAL_SETTINGS } from '../storage/schemas/pedalSettings';
import { SET_LIST_ITEMS, SET_LIST_PROGRESS, SET_LISTS } from '../storage/schemas/setList';

export type StartupState =
  { status: 'loading' | 'openElsewhere' | 'failed' } | { status: 'ready'; runtime: Runtime };

/** Ink and tunes are loaded on demand, to keep the start of a large library fast. */
const STARTUP_COLLECTIONS: CollectionDefinition<StoredRecord>[] = [
  DOCUMENTS,
  BOOKMARKS,
  SET_LISTS,
  SET_LIST_ITEMS,
  SET_LIST_PROGRESS,
  DISPLAY_SETTINGS,
  GESTURE_SETTINGS,
  PEDAL_SETTINGS,
];

/** Becomes the only writer of the storage, and then opens it. */
export function startRuntime(services: Services): {
  state: ReadableStore<StartupState>;
  retry: () => void;
} {
  const state = createStore<StartupState>({ status: 'loading' });
  let hasLock = false;

  async function openRuntime(): Promise<Runtime> {
    if (!hasLock && !(await services.instanceLock.tryAcquire())) {
      state.setState({ status: 'openElsewhere' });
      await services.instanceLock.waitAndAcquire();
    }
    hasLock = true;
    const database = await Database.open(services.recordStore);
    await Promise.all(STARTUP_COLLECTIONS.map((definition) => database.loadCollection(definition)));
    return { services, database, viewer: new ViewerClient() };
  }

  function attemptStartup(): void {
    state.setState({ status: 'loading' });
    openRuntime().then(
      (runtime) => state.setState({ status: 'ready', runtime }),
      (error: unknown) => {
        console.error('Opening the storage failed', error);
        state.setState({ status: 'failed' });
      },
    );
  }

  attemptStartup();
  return { state, retry: attemptStartup };
}
