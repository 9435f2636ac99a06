import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import type { Direction } from '../../../../protocol/viewer/views';
import { assignPedalKey } from '../../../core/pedalKeys';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useSettings } from '../../../runtime/useRecords';
import { PEDAL_SETTINGS, type PedalSettings } from '../../../storage/schemas/pedalSettings';
import { updateSettings } from '../../../storage/settings';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Column } from '../../../ui/Stack';

const PEDALS = [
  {
    direction: 'forward',
    title: 'Forward',
    icon: ArrowRight,
    field: 'forwardKey',
    standardKeys: 'Right, Down, Page Down, Space or Enter',
  },
  {
    direction: 'back',
    title: 'Back',
    icon: ArrowLeft,
    field: 'backKey',
    standardKeys: 'Left, Up or Page Up',
  },
] as const;

function formatKeyName(key: string): string {
  if (key === ' ') return 'Space';
  return key.length === 1 ? key.toUpperCase() : key.replace(/([a-z])([A-Z])/g, '$1 $2');
}

export function PedalSetupSheet({ onClose }: { onClose: () => void }) {
  const { database, services } = useRuntime();
  const dialogs = useDialogs();
  const settings = useSettings(PEDAL_SETTINGS);
  const [awaitedDirection, setAwaitedDirection] = useState<Direction | null>(null);

  function saveSettings(changes: PedalSettings): void {
    setAwaitedDirection(null);
    dialogs.reportFailure(
      'The pedal was not saved.',
      updateSettings(database, PEDAL_SETTINGS, changes),
    );
  }

  const hasAssignments = settings.forwardKey !== null || settings.backKey !== null;
  const footer = hasAssignments && (
    <Button label="Use standard keys" onPress={() => saveSettings(PEDAL_SETTINGS.defaults)} />
  );
  return (
    <Sheet title="Pedal" onClose={onClose} footer={footer}>
      <AppText color="textMuted">
        Pair the pedal as a keyboard. Most work at once; if yours does nothing or turns the wrong
        way, assign it here.
      </AppText>
      <Column>
        {PEDALS.map(({ direction, title, icon, field, standardKeys }) => {
          const key = settings[field];
          return (
            <ListRow
              key={direction}
              title={title}
              subtitle={key === null ? standardKeys : `Assigned: ${formatKeyName(key)}`}
              leading={<Icon icon={icon} color="accent" />}
              trailing={
                <Button
                  label="Assign"
                  aria-label={`Assign ${title}`}
                  onPress={() => setAwaitedDirection(direction)}
                />
              }
            />
          );
        })}
      </Column>
      {awaitedDirection && (
        <>
          <Notice
            severity="info"
            title={`Press the pedal that should turn ${awaitedDirection}`}
            onDismiss={() => setAwaitedDirection(null)}
          />
          <services.KeyCapture
            onKey={(key) =>
              key === 'Escape'
                ? setAwaitedDirection(null)
                : saveSettings(assignPedalKey(settings, awaitedDirection, key))
            }
          />
        </>
      )}
    </Sheet>
  );
}
