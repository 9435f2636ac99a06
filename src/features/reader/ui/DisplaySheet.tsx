import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Rows2 from 'lucide-react-native/icons/rows-2';
import type { DocumentSummary } from '../../../../protocol/viewer/documents';
import { FONT_SIZE_STEP_PCT, fontSizePctSchema } from '../../../../protocol/viewer/views';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { updateSettings } from '../../../storage/settings';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Row } from '../../../ui/Stack';
import { SwitchRow } from '../../../ui/SwitchRow';
import { copyDisplayChoices } from '../copyDisplayChoices';
import { ReadingSession } from '../ReadingSession';
import { getPageTheme } from '../viewSteps';
import { useDisplaySettings } from './useDisplaySettings';
import { useReadingEnvironment } from './useReadingEnvironment';

const LAYOUT_OPTIONS = [
  { value: 'single', label: 'One page', icon: RectangleVertical },
  { value: 'halves', label: 'Half turns', icon: Rows2 },
  { value: 'spread', label: 'Two pages', icon: BookOpen },
] as const;
const SPREAD_STEP_OPTIONS = [
  { value: 1, label: 'Turn by one' },
  { value: 2, label: 'Turn by two' },
] as const;
const FIT_OPTIONS = [
  { value: 'page', label: 'Fit page' },
  { value: 'width', label: 'Fit width' },
] as const;
const MODE_OPTIONS = [
  { value: 'page', label: 'Turns the page' },
  { value: 'scroll', label: 'Scrolls a step' },
] as const;
const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'sepia', label: 'Sepia' },
  { value: 'dark', label: 'Night' },
] as const;

function PdfLayoutControls({ documentId }: { documentId: string }) {
  const [settings, changeSettings] = useDisplaySettings(documentId);
  const { isLandscape } = useReadingEnvironment();
  return (
    <>
      <Column gap="sm">
        <SegmentedControl
          label="Layout"
          options={LAYOUT_OPTIONS}
          value={settings.layout}
          onChange={(layout) => changeSettings({ layout })}
        />
        {settings.layout === 'spread' && (
          <SegmentedControl
            label="Pages per turn"
            isLabelHidden
            options={SPREAD_STEP_OPTIONS}
            value={settings.spreadStep}
            onChange={(spreadStep) => changeSettings({ spreadStep })}
          />
        )}
        {settings.layout === 'halves' ? (
          <AppText variant="caption" color="textMuted">
            The top of the next page appears while you finish this one. Drag the handle on the line
            to move the split.
          </AppText>
        ) : (
          <SegmentedControl
            label="Fit"
            isLabelHidden
            options={FIT_OPTIONS}
            value={settings.fit}
            onChange={(fit) => changeSettings({ fit })}
          />
        )}
        {settings.layout === 'spread' && !isLandscape && (
          <AppText variant="caption" color="textMuted">
            Two pages appear when the screen is wider than it is tall.
          </AppText>
        )}
      </Column>
      <SwitchRow
        label="Crop margins"
        description="Makes the music as large as it can be"
        isOn={settings.cropMargins}
        onChange={(cropMargins) => changeSettings({ cropMargins })}
      />
    </>
  );
}

function FontSizeControl({ documentId }: { documentId: string }) {
  const [settings, changeSettings] = useDisplaySettings(documentId);
  const getStepProps = (fontSizePct: number) => ({
    disabled: !fontSizePctSchema.safeParse(fontSizePct).success,
    onPress: () => changeSettings({ fontSizePct }),
  });
  return (
    <Row gap="md">
      <Column fill>
        <AppText variant="captionStrong">Text size</AppText>
      </Column>
      <IconButton
        icon={AArrowDown}
        label="Smaller text"
        isHighlighted
        {...getStepProps(settings.fontSizePct - FONT_SIZE_STEP_PCT)}
      />
      <AppText variant="bodyStrong">{`${settings.fontSizePct} %`}</AppText>
      <IconButton
        icon={AArrowUp}
        label="Larger text"
        isHighlighted
        {...getStepProps(settings.fontSizePct + FONT_SIZE_STEP_PCT)}
      />
    </Row>
  );
}

function EpubLayoutControls({
  documentId,
  uniformLayout,
}: { documentId: string } & Pick<DocumentSummary, 'uniformLayout'>) {
  const [settings, changeSettings] = useDisplaySettings(documentId);
  return (
    <>
      {uniformLayout !== 'fixed' && <FontSizeControl documentId={documentId} />}
      {uniformLayout !== 'reflowed' && (
        <SegmentedControl
          label={uniformLayout ? 'Fit' : 'Pages with a fixed layout'}
          options={FIT_OPTIONS}
          value={settings.fit}
          onChange={(fit) => changeSettings({ fit })}
        />
      )}
    </>
  );
}

export function DisplaySheet({
  session,
  onClose,
}: {
  session: ReadingSession;
  onClose: () => void;
}) {
  const { plan } = session;
  const { item } = session.state.getState();
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const environment = useReadingEnvironment();
  const [settings, changeSettings] = useDisplaySettings(item.documentId);

  async function applyToSet(): Promise<void> {
    await copyDisplayChoices(
      database,
      item.documentId,
      plan.items.map(({ documentId }) => documentId),
    );
    dialogs.showToast({ message: 'The whole set now has this display' });
    onClose();
  }

  const footer = plan.items.length > 1 && (
    <Button
      label="Use for the whole set"
      onPress={() => dialogs.reportFailure('The change was not saved.', applyToSet())}
    />
  );
  return (
    <Sheet title="Display" onClose={onClose} footer={footer} maxWidth={380}>
      {item.type === 'pdf' ? (
        <PdfLayoutControls documentId={item.documentId} />
      ) : (
        <EpubLayoutControls
          documentId={item.documentId}
          uniformLayout={session.documents.getSummary(item.documentId)?.uniformLayout}
        />
      )}
      <SegmentedControl
        label="Paper"
        options={THEME_OPTIONS}
        value={getPageTheme(item, settings, environment)}
        onChange={(theme) => changeSettings({ theme })}
      />
      <SegmentedControl
        label="Forward, in every document"
        options={MODE_OPTIONS}
        value={environment.scrollStepPct === null ? 'page' : 'scroll'}
        onChange={(mode) =>
          dialogs.reportFailure(
            'The change was not saved.',
            updateSettings(database, GESTURE_SETTINGS, { mode }),
          )
        }
      />
    </Sheet>
  );
}
