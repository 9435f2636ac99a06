import { backend } from 'virtual:development-backend';
import { createBrowserServices } from '../src/adapters/browser/createBrowserServices';
import { createWebServices } from '../src/adapters/browser/web/createWebServices';
import type { CloudConnection } from '../src/ports/CloudStore';
import type { Services } from '../src/runtime/Services';
import { mountApp } from '../web/mountApp';
import { DIRECTORY_LIBRARY_ID, DirectoryCloudStore } from './DirectoryCloudStore';

function createCloudConnection({ fileStore, createCloudStore }: Services): CloudConnection {
  if (!backend) {
    return { store: new DirectoryCloudStore(fileStore), libraryId: DIRECTORY_LIBRARY_ID };
  }
  const { path, libraryId, libraryKey } = backend;
  return { store: createCloudStore({ baseUrl: location.origin + path, libraryKey }), libraryId };
}

const services = createBrowserServices();
mountApp({
  ...services,
  ...createWebServices(location.origin),
  defaultCloudConnection: createCloudConnection(services),
});
