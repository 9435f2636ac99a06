import { StyleSheet, useWindowDimensions } from 'react-native';
import { clampNumber } from '../../../../../protocol/numbers';
import { useWakeLock } from '../../../../runtime/useWakeLock';
import {
  GESTURES,
  type Gesture,
  type GestureSettings,
} from '../../../../storage/schemas/gestureSettings';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { ProgressBar } from '../../../../ui/Progress';
import { Column } from '../../../../ui/Stack';
import { useStore } from '../../../../ui/useStore';
import type { SetupRecorder, SetupStep } from '../../setup/SetupRecorder';
import { CameraNotice } from '../CameraNotice';
import { FacePreview } from '../FacePreview';
import { GESTURE_LABELS } from '../gestureLabels';
import { GestureMeter } from '../GestureMeter';
import { useCamera } from '../useCamera';

const INSTRUCTIONS: Record<Gesture, string> = {
  rightWink: 'Close your right eye',
  leftWink: 'Close your left eye',
  mouthOpen: 'Open your mouth wide',
  mouthRight: 'Move your lips to your right',
  mouthLeft: 'Move your lips to your left',
  headTiltRight: 'Tilt your head to your right',
  headTiltLeft: 'Tilt your head to your left',
  browRaise: 'Raise both eyebrows',
};

/** The header, the prompt, the progress bar and the meter. */
const OTHER_CONTENT_HEIGHT = 280;

function getPrompt(step: SetupStep): { title: string; detail: string } {
  switch (step.type) {
    case 'playing':
      return { title: 'Play or sing as usual', detail: 'Look here as if you were reading music.' };
    case 'preparation':
      return { title: 'Relax your face', detail: `Next: ${GESTURE_LABELS[step.gesture]}` };
    case 'attempt':
      return { title: INSTRUCTIONS[step.gesture], detail: 'Hold it. If you can’t, just wait.' };
  }
}

interface RecordingStepProps {
  recorder: SetupRecorder;
  step: SetupStep;
  settings: GestureSettings;
  onCancel: () => void;
}

function StepProgress({ recorder, step }: Pick<RecordingStepProps, 'recorder' | 'step'>) {
  const elapsedMs = useStore(recorder.stepElapsedMs);
  return <ProgressBar label="Time in this step" fraction={elapsedMs / step.durationMs} />;
}

/** The steps advance by themselves, in large type, because the user holds an instrument. */
export function RecordingStep({ recorder, step, settings, onCancel }: RecordingStepProps) {
  useWakeLock(true);
  useCamera({
    isActive: true,
    settings,
    needsEveryFrame: true,
    onRecognition: ({ frame }) => recorder.addFrame(frame),
  });

  // The user cannot scroll, so the preview shrinks to keep the indicator and the meter in view.
  const previewHeight = clampNumber(useWindowDimensions().height - OTHER_CONTENT_HEIGHT, 100, 280);
  const { title, detail } = getPrompt(step);
  const gesture = step.type === 'playing' ? null : step.gesture;
  const stepNumber = gesture ? GESTURES.indexOf(gesture) + 2 : 1;
  return (
    <Column gap="lg">
      <CameraNotice onDismiss={onCancel} />
      <Column aria-live="polite" gap="xs" style={styles.prompt}>
        <AppText variant="overline" color="textMuted" style={styles.promptText}>
          {`Step ${stepNumber} of ${GESTURES.length + 1}`}
        </AppText>
        <AppText
          variant="display"
          color={step.type === 'attempt' ? 'accent' : 'text'}
          style={styles.promptText}
        >
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.promptText}>
          {detail}
        </AppText>
      </Column>
      <StepProgress recorder={recorder} step={step} />
      <FacePreview height={previewHeight} isLive />
      {gesture && (
        <>
          <GestureMeter gesture={gesture} sensitivity={settings.sensitivity[gesture]} isLive />
          <Button label="Skip this gesture" onPress={() => recorder.skipGesture(gesture)} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 132, justifyContent: 'center' },
  promptText: { textAlign: 'center' },
});
