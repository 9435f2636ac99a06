import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../core/formatting';
import { useRecords } from '../../../runtime/useRecords';
import { selectSetListItems, SET_LIST_ITEMS, type SetList } from '../../../storage/schemas/setList';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Stack';
import { SPACING, useColors, useSizeClass } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface SetListRowProps {
  setList: SetList;
  isSelected: boolean;
  onPress: () => void;
}

export function SetListRow({ setList, isSelected, onPress }: SetListRowProps) {
  const colors = useColors();
  const isCompact = useSizeClass() === 'compact';
  const itemCount = selectSetListItems(useRecords(SET_LIST_ITEMS), setList.id).length;
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.row,
        { borderColor: colors.divider, paddingHorizontal: isCompact ? 0 : SPACING.md },
        isSelected && { backgroundColor: colors.accentMuted },
      ]}
    >
      <Column fill>
        <AppText variant="itemTitle" color={isSelected ? 'accent' : 'text'} numberOfLines={2}>
          {setList.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatCount(itemCount, 'item')}
        </AppText>
      </Column>
      {(isCompact || isSelected) && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
