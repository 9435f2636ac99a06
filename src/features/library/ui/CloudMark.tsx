import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { IconCaption } from './IconCaption';

/** Marks a document whose file is missing from the cloud or from this device. */
export function CloudMark({ document }: { document: DocumentRecord }) {
  if (document.isCloudCopyMissing)
    return <IconCaption icon={CloudAlert} text="cloud copy missing" color="warning" />;
  if (document.type === 'web' || document.localPath !== null) return null;
  return <IconCaption icon={CloudDownload} text="Not on this device" color="accent" />;
}
