import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import Footprints from 'lucide-react-native/icons/footprints';
import { GestureSettingsScreen } from '../features/gestures/ui/GestureSettingsScreen';
import { PedalSetupSheet } from '../features/reader/ui/PedalSetupSheet';
import { useAppNavigation } from '../runtime/routes';
import { useDialogs } from '../ui/dialogs/DialogController';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';

/** The gesture settings, followed by links to the settings of other features. */
export function SettingsScreen() {
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const chevron = <Icon icon={ChevronRight} color="textMuted" />;
  return (
    <GestureSettingsScreen>
      <Column>
        <SectionHeader title="More" />
        <ListRow
          title="Pedal"
          subtitle="Choose which pedal turns which way"
          leading={<Icon icon={Footprints} color="accent" />}
          accessory={chevron}
          onPress={() =>
            void dialogs.showDialog({
              label: 'Pedal',
              render: (close) => <PedalSetupSheet onClose={close} />,
            })
          }
        />
        <ListRow
          title="Cloud"
          subtitle="Back up your library, or restore it on this device"
          leading={<Icon icon={Cloud} color="accent" />}
          accessory={chevron}
          onPress={() => navigation.navigate('Cloud')}
        />
      </Column>
    </GestureSettingsScreen>
  );
}
