import { useState } from 'react';
import { formatCount } from '../../../core/formatting';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { UnreadableRecord } from '../../../storage/Database';
import { Notice } from '../../../ui/Notice';
import { useStore } from '../../../ui/useStore';

const ADVICE_BY_REASON: Record<UnreadableRecord['reason'], string> = {
  corrupt:
    'Damaged data has been set aside, not deleted. If something is missing, restore a backup or import it again.',
  newerFormat: 'Data from a newer version of the app is left untouched. Update the app to see it.',
};

export function UnreadableRecordsNotice() {
  const records = useStore(useRuntime().database.unreadableRecords);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (records.length <= dismissedCount) return null;
  return (
    <Notice
      severity="warning"
      title={`${formatCount(records.length, 'saved item')} could not be read`}
      description={[...new Set(records.map(({ reason }) => ADVICE_BY_REASON[reason]))].join(' ')}
      onDismiss={() => setDismissedCount(records.length)}
    />
  );
}
