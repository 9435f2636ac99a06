import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { MIN_TARGET_SIZE, SPACING, useSizeClass } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { ReadingSession } from '../ReadingSession';
import { getPageIndex, type ReadingState } from '../readingState';
import { ContentsSheet } from './ContentsSheet';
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

function BarAction({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon icon={icon} />
      <AppText color="textMuted" maxFontSizeMultiplier={1.4} style={styles.actionLabel}>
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
      render: (close) => <ContentsSheet session={session} onClose={close} />,
    });
  }

  async function showDisplayOptions(): Promise<void> {
    const isOrderEditorRequested = await dialogs.showDialog<boolean>({
      label: 'Display',
      render: (close) => (
        <DisplaySheet
          plan={session.plan}
          item={item}
          pageIndex={pageIndex ?? 0}
          onEditOrder={() => close(true)}
          onClose={close}
        />
      ),
    });
    if (isOrderEditorRequested) onEditOrder();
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
        {cursor && (
          <BarAction icon={Settings2} label="Display" onPress={() => void showDisplayOptions()} />
        )}
        {cursor && item.type === 'pdf' && (
          <BarAction icon={Share} label="Export" onPress={onExport} />
        )}
        <BarAction icon={Lock} label="Lock" onPress={onLock} />
      </Row>
    </ReaderBar>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-around' },
  action: {
    minWidth: 64,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  actionLabel: { fontSize: 12, lineHeight: 18 },
});
