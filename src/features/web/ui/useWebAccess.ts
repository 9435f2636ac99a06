import { useRuntime } from '../../../runtime/RuntimeContext';
import { useStore } from '../../../ui/useStore';
import { useCloudDocuments } from '../../cloud/ui/useCloudDocuments';

/** Tells what stands between the app and a webpage. */
export function useWebAccess() {
  const { connectivity, requiresBackendForWebpages } = useRuntime().services;
  const { credentials } = useCloudDocuments();
  return {
    credentials,
    isOnline: useStore(connectivity),
    isBackendMissing: requiresBackendForWebpages && credentials === null,
  };
}
