import type { TransferRequest } from '../../../storage/schemas/cloud';
import { ProgressBar } from '../../../ui/Progress';
import { useStore } from '../../../ui/useStore';
import type { Transfer } from '../transfers/TransferQueue';

export const ACTIVITY_LABELS: Record<TransferRequest['kind'], string> = {
  upload: 'Uploading',
  download: 'Downloading',
  import: 'Downloading',
  remove: 'Removing',
};

export function TransferProgress({ transfer: { request, progress } }: { transfer: Transfer }) {
  const label = `${ACTIVITY_LABELS[request.kind]} ${request.fileName}`;
  return <ProgressBar label={label} fraction={useStore(progress)} />;
}
