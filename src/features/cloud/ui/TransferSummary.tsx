import { formatCount } from '../../../core/formatting';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { useStore } from '../../../ui/useStore';
import type { TransferQueue } from '../transfers/TransferQueue';
import { ACTIVITY_LABELS, TransferProgress } from './TransferProgress';

interface TransferSummaryProps {
  queue: TransferQueue;
  /** Nothing is shown for fewer transfers. */
  minCount?: number;
}

/** Sums up all unfinished transfers. */
export function TransferSummary({ queue, minCount = 1 }: TransferSummaryProps) {
  const dialogs = useDialogs();
  const transfers = [...useStore(queue.transfers).values()];
  if (transfers.length < minCount) return null;
  const running = transfers.find(({ status }) => status === 'running');
  const requests = transfers.map(({ request }) => request);

  function retryTransfers() {
    dialogs.reportFailure('The transfers were not started.', queue.enqueueTransfers(requests));
  }

  function cancelTransfers() {
    const hashes = requests.map(({ sha256 }) => sha256);
    dialogs.reportFailure('The transfers were not cancelled.', queue.cancelTransfers(hashes));
  }

  const fileCount = formatCount(transfers.length, 'file');
  const cancelButton = (
    <Button label={transfers.length > 1 ? 'Cancel all' : 'Cancel'} onPress={cancelTransfers} />
  );
  if (!running) {
    const title = `${formatCount(transfers.length, 'cloud transfer')} did not finish`;
    return (
      <Notice severity="warning" title={title} description={transfers[0]?.cause}>
        <Button label="Retry" onPress={retryTransfers} />
        {cancelButton}
      </Notice>
    );
  }
  return (
    <Row gap="md">
      <Column fill gap="sm">
        <AppText variant="caption" numberOfLines={1}>
          {transfers.length > 1 && `${fileCount} left. `}
          {ACTIVITY_LABELS[running.request.kind]} {running.request.fileName}
        </AppText>
        <TransferProgress transfer={running} />
      </Column>
      {cancelButton}
    </Row>
  );
}
