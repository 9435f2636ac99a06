import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import { GestureSettingsScreen } from '../features/gestures/ui/GestureSettingsScreen';
import { useAppNavigation } from '../runtime/routes';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';

/** The gesture settings, followed by links to the settings of other features. */
export function SettingsScreen() {
  const navigation = useAppNavigation();
  const chevron = <Icon icon={ChevronRight} color="textMuted" />;
  return (
    <GestureSettingsScreen>
      <Column>
        <SectionHeader title="More" />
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
