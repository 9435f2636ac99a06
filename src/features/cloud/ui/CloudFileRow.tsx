import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { TransferRequest } from '../../../storage/schemas/cloud';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs, type DialogController } from '../../../ui/dialogs/DialogController';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { SPACING, useColors, type ColorName } from '../../../ui/theme';
import { verifyLocalFile } from '../cloudCopies';
import { describeEntryLocation, type CloudEntry } from '../cloudEntries';
import type { CloudSession } from '../cloudSession';
import { formatByteSize } from '../formatting';
import type { Transfer } from '../transfers/TransferQueue';
import { ACTIVITY_LABELS, TransferProgress } from './TransferProgress';

type TransferKind = TransferRequest['kind'];

const FAILURE_SUMMARIES: Record<TransferKind, string> = {
  upload: 'Not uploaded.',
  download: 'Not downloaded.',
  import: 'Not downloaded.',
  remove: 'Not removed.',
};

function describeStatus(entry: CloudEntry, transfer?: Transfer): [text: string, color: ColorName] {
  const size = formatByteSize(entry.sizeBytes);
  if (!transfer) {
    const color = entry.cloudStatus === 'missing' ? 'warning' : 'textMuted';
    return [`${size} · ${describeEntryLocation(entry)}`, color];
  }
  const { status, request, cause } = transfer;
  if (status === 'queued') return [`${size} · Queued`, 'textMuted'];
  if (status === 'running') return [`${size} · ${ACTIVITY_LABELS[request.kind]}…`, 'textMuted'];
  const text = `${FAILURE_SUMMARIES[request.kind]} ${cause}`;
  return [text, status === 'waiting' ? 'warning' : 'danger'];
}

function confirmRemoval(dialogs: DialogController, title: string, isOnDevice: boolean) {
  return dialogs.askForConfirmation({
    title: `Remove “${title}” from the cloud?`,
    message: isOnDevice
      ? 'It stays on this device, and in the backups that include it.'
      : 'This may be the only copy: the file is not on this device. Unless a backup includes it, it will be lost for good.',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
}

/** The entry's fields are props of their own, so that an equal entry does not render again. */
interface CloudFileRowProps extends CloudEntry {
  transfer: Transfer | undefined;
  session: CloudSession;
}

export const CloudFileRow = memo(function CloudFileRow({
  transfer,
  session,
  ...entry
}: CloudFileRowProps) {
  const { title, sha256, fileName, fileId } = entry;
  const { queue } = session;
  const colors = useColors();
  const dialogs = useDialogs();
  const [statusText, statusColor] = describeStatus(entry, transfer);

  async function enqueueTransfer(kind: TransferKind) {
    if (kind === 'remove') {
      const isOnDevice = await verifyLocalFile(session, sha256);
      if (!(await confirmRemoval(dialogs, title, isOnDevice))) return;
    }
    await queue.enqueueTransfers([{ kind, sha256, fileName, fileId }]);
  }

  function startTransfer(kind: TransferKind) {
    dialogs.reportFailure(FAILURE_SUMMARIES[kind], enqueueTransfer(kind));
  }

  function renderAction(kind: TransferKind, label: string, accessibleName = `${label} ${title}`) {
    return (
      <Button
        variant={kind === 'remove' ? 'muted' : 'plain'}
        label={label}
        aria-label={accessibleName}
        onPress={() => startTransfer(kind)}
        style={styles.action}
      />
    );
  }

  function renderTransferActions({ status, request }: Transfer) {
    const cancelTransfer = () =>
      dialogs.reportFailure('It was not cancelled.', queue.cancelTransfers([sha256]));
    return (
      <>
        {(status === 'waiting' || status === 'refused') && renderAction(request.kind, 'Retry')}
        <IconButton icon={X} label={`Cancel ${title}`} color="textMuted" onPress={cancelTransfer} />
      </>
    );
  }

  function renderIdleActions({ deviceStatus, cloudStatus }: CloudEntry) {
    const isInCloud = cloudStatus === 'present';
    return (
      <>
        {deviceStatus === 'present' && !isInCloud && renderAction('upload', 'Upload')}
        {deviceStatus === 'none' && renderAction('import', 'Download')}
        {/* Even without a cloud copy, a backup may have the file. */}
        {deviceStatus === 'recordOnly' && renderAction('download', 'Download')}
        {isInCloud && renderAction('remove', 'Remove', `Remove ${title} from the cloud`)}
      </>
    );
  }

  return (
    <Row gap="xs" style={[styles.row, { borderColor: colors.divider }]}>
      <Column fill gap="xs">
        <Column>
          <AppText variant="itemTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={statusColor}>
            {statusText}
          </AppText>
        </Column>
        {transfer?.status === 'running' && <TransferProgress transfer={transfer} />}
      </Column>
      {transfer ? renderTransferActions(transfer) : renderIdleActions(entry)}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  action: { paddingHorizontal: SPACING.sm },
});
