import { formatCount } from '../../../core/formatting';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Column, Row } from '../../../ui/Stack';
import { useStore } from '../../../ui/useStore';
import type { TransferQueue } from '../transfers/TransferQueue';
import { ACTIVITY_LABELS, TransferProgress } from './TransferProgress';

interface TransferSummaryProps {
  queue: TransferQueue;
  /** Nothing is shown for fewer transfers. */
  minCount?: number;
}

/** One line for all transfers that are running or will be retried. */
export function TransferSummary({ queue, minCount = 1 }: TransferSummaryProps) {
  const dialogs = useDialogs();
  const transfers = [...useStore(queue.transfers).values()].filter(
    ({ status }) => status !== 'refused',
  );
  if (transfers.length < minCount) return null;
  const running = transfers.find(({ status }) => status === 'running');
  const remainder = transfers.length > 1 ? `${formatCount(transfers.length, 'file')} left. ` : '';

  function cancelTransfers() {
    const hashes = transfers.map(({ request }) => request.sha256);
    dialogs.reportFailure('The transfers were not cancelled.', queue.cancelTransfers(hashes));
  }

  return (
    <Row gap="md">
      <Column fill gap="sm">
        <AppText variant="caption" numberOfLines={running ? 1 : undefined}>
          {running
            ? `${remainder}${ACTIVITY_LABELS[running.request.kind]} ${running.request.fileName}`
            : `${formatCount(transfers.length, 'file')} waiting for the server`}
        </AppText>
        {running && <TransferProgress transfer={running} />}
      </Column>
      {!running && <Button label="Retry" onPress={() => queue.retryWaitingTransfers()} />}
      <Button label={transfers.length > 1 ? 'Cancel all' : 'Cancel'} onPress={cancelTransfers} />
    </Row>
  );
}
