import type { ViewerClient } from '../core/ViewerClient';
import type { Database } from '../storage/Database';
import { createRequiredContext } from '../ui/createRequiredContext';
import type { Services } from './Services';

/** The objects that live as long as the app, and that every screen can reach. */
export interface Runtime {
  services: Services;
  database: Database;
  viewer: ViewerClient;
}

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
