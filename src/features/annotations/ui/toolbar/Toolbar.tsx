import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pen from 'lucide-react-native/icons/pen';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo from 'lucide-react-native/icons/redo-2';
import Stamp from 'lucide-react-native/icons/stamp';
import Type from 'lucide-react-native/icons/type';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { useSettings } from '../../../../runtime/useRecords';
import { TOOLS, type Tool, type ToolSettings } from '../../../../storage/schemas/annotationTools';
import { GESTURE_SETTINGS } from '../../../../storage/schemas/gestureSettings';
import { updateSettings } from '../../../../storage/settings';
import { useDialogs } from '../../../../ui/dialogs/DialogController';
import { Icon } from '../../../../ui/Icon';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/Stack';
import { SPACING, useIsNarrowWindow, useSizeClass } from '../../../../ui/theme';
import { ToggleButton } from '../../../../ui/ToggleButton';
import { useStore } from '../../../../ui/useStore';
import type { EditHistory } from '../../EditHistory';
import { OptionButton } from './OptionButton';
import { StyleOptions } from './StyleOptions';

const TOOL_BUTTONS: Record<Tool, { label: string; icon: LucideIcon }> = {
  pen: { label: 'Pen', icon: Pen },
  highlighter: { label: 'Highlighter', icon: Highlighter },
  note: { label: 'Text note', icon: Type },
  stamp: { label: 'Stamp', icon: Stamp },
  eraser: { label: 'Eraser', icon: Eraser },
};

function FingerDrawsSwitch() {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const { fingerDraws } = useSettings(GESTURE_SETTINGS);
  return (
    <ToggleButton
      icon={Pointer}
      label="Finger draws"
      isOn={fingerDraws}
      onPress={() =>
        dialogs.reportFailure(
          'The setting was not saved.',
          updateSettings(database, GESTURE_SETTINGS, { fingerDraws: !fingerDraws }),
        )
      }
    />
  );
}

interface ToolbarProps {
  history: EditHistory;
  tools: ToolSettings;
  onChange: (changes: Partial<ToolSettings>) => void;
}

/** One row on a tablet, which wraps into two on a phone. */
export function Toolbar({ history, tools, onChange }: ToolbarProps) {
  const { undoStack, redoStack } = useStore(history.state);
  const isNarrow = useIsNarrowWindow();
  const isWide = useSizeClass() !== 'compact';
  return (
    <Row wrap style={[styles.toolbar, isWide && styles.wideToolbar]}>
      <Row role="radiogroup" aria-label="Tool">
        {TOOLS.map((tool) => {
          const { label, icon } = TOOL_BUTTONS[tool];
          const isSelected = tool === tools.tool;
          return (
            <OptionButton
              key={tool}
              label={label}
              isSelected={isSelected}
              onSelect={() => onChange({ tool })}
            >
              <Icon icon={icon} color={isSelected ? 'accent' : 'text'} />
            </OptionButton>
          );
        })}
      </Row>
      <Row>
        {!isNarrow && <FingerDrawsSwitch />}
        <IconButton
          icon={Undo}
          label="Undo"
          disabled={undoStack.length === 0}
          onPress={() => history.undoChange()}
        />
        <IconButton
          icon={Redo}
          label="Redo"
          disabled={redoStack.length === 0}
          onPress={() => history.redoChange()}
        />
      </Row>
      <StyleOptions
        tool={tools.tool}
        style={tools.styles[tools.tool]}
        onChange={(style) => onChange({ styles: { ...tools.styles, [tools.tool]: style } })}
      />
      {isNarrow && <FingerDrawsSwitch />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'center', rowGap: SPACING.xs, padding: SPACING.xs },
  wideToolbar: { columnGap: SPACING.xl },
});
