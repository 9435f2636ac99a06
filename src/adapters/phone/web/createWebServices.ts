import type { WebServices } from '../../../ports/WebPageHost';

export function createWebServices(): WebServices {
  return {};
}
