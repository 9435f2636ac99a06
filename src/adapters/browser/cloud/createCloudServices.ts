import type { CloudServices } from '../../../ports/CloudStore';
import type { FileStore } from '../../../ports/FileStore';

export const createCloudServices: (fileStore: FileStore) => CloudServices = () => ({});
