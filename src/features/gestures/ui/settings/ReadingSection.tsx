import { SETTING_RANGES } from '../../../../storage/schemas/gestureSettings';
import { SectionHeader } from '../../../../ui/SectionHeader';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { SliderField } from '../../../../ui/Slider';
import { Column } from '../../../../ui/Stack';
import { SwitchRow } from '../../../../ui/SwitchRow';
import type { DraftFieldsProps } from './useSettingsDraft';

const MODE_OPTIONS = [
  { value: 'page', label: 'Page' },
  { value: 'scroll', label: 'Scroll' },
] as const;

export function ReadingSection({ draft, onChange }: DraftFieldsProps) {
  return (
    <Column>
      <SectionHeader title="Reading" />
      <Column gap="lg">
        <SegmentedControl
          label="Action mode"
          options={MODE_OPTIONS}
          value={draft.mode}
          onChange={(mode) => onChange({ mode })}
        />
        <SliderField
          label="Scroll step"
          {...SETTING_RANGES.scrollStepPct}
          step={5}
          value={draft.scrollStepPct}
          valueText={`${draft.scrollStepPct}% of the screen`}
          onChange={(scrollStepPct) => onChange({ scrollStepPct })}
        />
        <SwitchRow
          label="Finger draws"
          description="Annotate without a stylus. When off, a finger moves the page."
          isOn={draft.fingerDraws}
          onChange={(fingerDraws) => onChange({ fingerDraws })}
        />
      </Column>
    </Column>
  );
}
