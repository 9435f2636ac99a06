import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { MIN_TARGET_SIZE, SPACING, useSizeClass } from '../../../ui/theme';
import { Touchable, type TouchableProps } from '../../../ui/Touchable';
import type { ReadingSession } from '../ReadingSession';
import { getPageIndex, type ReadingState } from '../readingState';
import { ContentsSheet } from './contents/ContentsSheet';
import { DisplaySheet } from './DisplaySheet';
import { PageScrubber } from './PageScrubber';
import { ReaderBar } from './ReaderBar';

interface BottomBarProps {
  session: ReadingSession;
  state: ReadingState;
  onLock: () => void;
  onExport: () => void;
  onEditOrder: () => void;
}

interface BarActionProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
}

function BarAction({ icon, label, ...props }: BarActionProps) {
  return (
    <Touchable aria-label={label} {...props} style={styles.action}>
      <Icon icon={icon} />
      <AppText color="textMuted" maxFontSizeMultiplier={1.2} style={styles.actionLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function BottomBar({ session, state, onLock, onExport, onEditOrder }: BottomBarProps) {
  const dialogs = useDialogs();
  const isCompact = useSizeClass() === 'compact';
  const { item, cursor } = state;
  const pageIndex = getPageIndex(state);

  function showContents(): void {
    void dialogs.showDialog({
      label: 'Contents',
      corner: isCompact ? undefined : 'left',
      render: (close) => <ContentsSheet session={session} onClose={close} />,
    });
  }

  function showDisplayOptions(): void {
    void dialogs.showDialog({
      label: 'Display',
      corner: 'right',
      render: (close) => <DisplaySheet session={session} onClose={close} />,
    });
  }

  const scrubber = cursor && pageIndex !== null && item.endPage > item.startPage && (
    <PageScrubber session={session} range={item} pageIndex={pageIndex} />
  );
  return (
    <ReaderBar edge="bottom">
      {isCompact && scrubber}
      <Row style={styles.actions}>
        <BarAction icon={TableOfContents} label="Contents" onPress={showContents} />
        {!isCompact && <Column fill>{scrubber}</Column>}
        {cursor && <BarAction icon={Settings2} label="Display" onPress={showDisplayOptions} />}
        {cursor && item.type === 'pdf' && (
          <>
            <BarAction
              icon={Repeat}
              label="Repeats"
              aria-label="Repeats and jumps"
              onPress={onEditOrder}
            />
            <BarAction icon={Share} label="Export" onPress={onExport} />
          </>
        )}
        <BarAction icon={Lock} label="Lock" onPress={onLock} />
      </Row>
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-around' },
  action: {
    minWidth: 60,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  actionLabel: { fontSize: 12, lineHeight: 18 },
});
