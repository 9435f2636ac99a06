import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { SETTING_RANGES } from '../../../../storage/schemas/gestureSettings';
import { AppText } from '../../../../ui/AppText';
import { Icon } from '../../../../ui/Icon';
import { ListRow } from '../../../../ui/ListRow';
import { SectionHeader } from '../../../../ui/SectionHeader';
import { SliderField } from '../../../../ui/Slider';
import { Column } from '../../../../ui/Stack';
import { getAssignmentChanges } from '../../gestureAssignments';
import { DIRECTION_LABELS } from '../gestureLabels';
import { GesturePicker } from './GesturePicker';
import type { DraftFieldsProps } from './useSettingsDraft';

/** The hold time is beside the pickers, because choosing a mouth gesture moves it. */
export function GestureSection({
  draft,
  onChange,
  onOpenSetup,
}: DraftFieldsProps & { onOpenSetup: () => void }) {
  return (
    <Column>
      <SectionHeader title="Gestures" />
      <Column gap="lg">
        <ListRow
          title="Guided set-up"
          subtitle="Find the gestures that suit you, in a minute"
          leading={<Icon icon={WandSparkles} color="accent" />}
          accessory={<Icon icon={ChevronRight} color="textMuted" />}
          onPress={onOpenSetup}
        />
        <GesturePicker
          label={DIRECTION_LABELS.forward}
          value={draft.forwardGesture}
          onChange={(forwardGesture) => onChange(getAssignmentChanges(draft, { forwardGesture }))}
        />
        <GesturePicker
          label={DIRECTION_LABELS.back}
          value={draft.backGesture}
          onChange={(backGesture) => onChange(getAssignmentChanges(draft, { backGesture }))}
        />
        <Column>
          <SliderField
            label="Hold time"
            {...SETTING_RANGES.holdMs}
            step={50}
            value={draft.holdMs}
            valueText={`${draft.holdMs} ms`}
            onChange={(holdMs) => onChange({ holdMs })}
          />
          <SliderField
            label="Cooldown"
            {...SETTING_RANGES.cooldownMs}
            step={100}
            value={draft.cooldownMs}
            valueText={`${draft.cooldownMs / 1000} s`}
            onChange={(cooldownMs) => onChange({ cooldownMs })}
          />
          <AppText variant="caption" color="textMuted">
            A gesture turns once you have held it for the hold time. Nothing turns again until the
            cooldown is over.
          </AppText>
        </Column>
      </Column>
    </Column>
  );
}
