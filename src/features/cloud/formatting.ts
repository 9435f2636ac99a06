import type { BackupSummary } from '../../../protocol/api/backups';
import { formatCount } from '../../core/formatting';
import type { RestoreSummary } from './restore/restoreBackup';

const SIZE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Uses powers of 1,024, as the import limit does: "37 KB", "1.5 MB", "10 GB". */
export function formatByteSize(sizeBytes: number): string {
  let size = Math.ceil(sizeBytes / 1024);
  let unitIndex = 0;
  for (; size >= 1024 && unitIndex < SIZE_UNITS.length - 1; unitIndex++) size /= 1024;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex] ?? ''}`;
}

export function formatDateTime(isoTime: string): string {
  return new Date(isoTime).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function describeBackupContents({ documentCount, setListCount }: BackupSummary): string {
  return `${formatCount(documentCount, 'document')} · ${formatCount(setListCount, 'set list')}`;
}

export function describeRestore(summary: RestoreSummary): string {
  const { changedCount, downloadCount, skippedCount, corruptCount } = summary;
  const sentences = [
    changedCount + downloadCount > 0 ? 'Backup restored.' : 'There was nothing new to restore.',
    downloadCount > 0 && `Downloading ${formatCount(downloadCount, 'file')}.`,
    skippedCount > 0 && `${formatCount(skippedCount, 'item')} that you deleted stayed deleted.`,
    corruptCount > 0 && `${formatCount(corruptCount, 'damaged item')} could not be restored.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
