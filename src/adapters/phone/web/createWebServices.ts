import type { WebServices } from '../../../ports/WebPageHost';
import { LivePageHost } from './LivePageHost';

export function createWebServices(): WebServices {
  return { WebPageHost: LivePageHost, requiresBackendForWebpages: false };
}
