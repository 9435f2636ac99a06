import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet, SHEET_PADDING } from '../../../ui/dialogs/Sheet';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Column } from '../../../ui/Stack';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectFieldProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among many options, which opens in a dialog. */
export function SelectField<Value>({ label, options, value, onChange }: SelectFieldProps<Value>) {
  const colors = useColors();
  const dialogs = useDialogs();
  const selected = options.find((option) => option.value === value);
  const selectedLabel = selected?.label ?? 'Choose';

  async function showOptions() {
    const option = await dialogs.showDialog<SelectOption<Value>>({
      label,
      render: (close) => (
        <Sheet title={label} onClose={close} hasOwnScrolling>
          <FlatList
            data={options}
            keyExtractor={(item) => item.label}
            contentContainerStyle={styles.options}
            renderItem={({ item }) => (
              <ListRow
                title={item.label}
                subtitle={item.description}
                accessory={item.value === value && <Icon icon={Check} color="accent" />}
                onPress={() => close(item)}
              />
            )}
          />
        </Sheet>
      ),
    });
    if (option) onChange(option.value);
  }

  return (
    <Column gap="xs">
      <AppText variant="captionStrong">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        style={[styles.field, { borderColor: colors.border }]}
        onPress={() => void showOptions()}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {selectedLabel}
        </AppText>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </Touchable>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {selected?.description}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    // As tall as a `TextField` with its border.
    minHeight: MIN_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  value: { flex: 1 },
  options: { paddingHorizontal: SHEET_PADDING, paddingBottom: SHEET_PADDING },
});
