import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet } from 'react-native';
import { hasMarkings } from '../../../../../ink/pageInk';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { useDialogs } from '../../../../ui/dialogs/DialogController';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/Stack';
import { SPACING, useIsNarrowWindow, useSizeClass } from '../../../../ui/theme';
import { useStore } from '../../../../ui/useStore';
import { ZOOM_STEP, type Viewport } from '../../drawing/Viewport';
import type { EditHistory } from '../../EditHistory';

interface EditorHeaderProps {
  history: EditHistory;
  /** Absent while the page loads. */
  viewport: Viewport | undefined;
  isSaving: boolean;
  onSave: () => void;
  onCancel: () => void;
}

export function EditorHeader({ history, viewport, isSaving, onSave, onCancel }: EditorHeaderProps) {
  const dialogs = useDialogs();
  const isWide = useSizeClass() !== 'compact';
  const isNarrow = useIsNarrowWindow();
  const { pages, currentIndex } = useStore(history.state);
  const annotation = history.getCurrentPage();
  const pageNumber = annotation.page + 1;

  // The button is beside Save, where a slip followed by a second tap would lose the page for good.
  async function clearPage(): Promise<void> {
    const isConfirmed = await dialogs.askForConfirmation({
      title: 'Clear this page?',
      message: 'All of its markings will be removed. You can undo this until you save.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) history.changeInk({ strokes: [], notes: [] });
  }

  return (
    <Row style={styles.header}>
      <Row fill={isWide}>
        <Button
          label="Cancel"
          maxFontScale={1.3}
          variant="plain"
          style={styles.cancel}
          onPress={onCancel}
        />
      </Row>
      <Row fill={!isWide} style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          disabled={currentIndex === 0}
          onPress={() => history.selectPage(currentIndex - 1)}
        />
        <AppText
          role="heading"
          aria-level={1}
          aria-live="polite"
          aria-label={`Page ${pageNumber}`}
          variant="itemTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {isNarrow ? pageNumber : `Page ${pageNumber}`}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          disabled={currentIndex === pages.length - 1}
          onPress={() => history.selectPage(currentIndex + 1)}
        />
      </Row>
      <Row fill={isWide} gap="xs" style={styles.actions}>
        {isWide && (
          <>
            <IconButton
              icon={ZoomOut}
              label="Zoom out"
              onPress={() => viewport?.zoomPage(1 / ZOOM_STEP)}
            />
            <IconButton
              icon={ZoomIn}
              label="Zoom in"
              onPress={() => viewport?.zoomPage(ZOOM_STEP)}
            />
          </>
        )}
        <IconButton
          icon={Trash}
          label="Clear page"
          disabled={!hasMarkings(annotation)}
          onPress={() => void clearPage()}
        />
        <Button
          label="Save"
          maxFontScale={1.3}
          variant="primary"
          isBusy={isSaving}
          onPress={onSave}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  cancel: { paddingHorizontal: SPACING.sm },
  pager: { justifyContent: 'center' },
  title: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end' },
});
