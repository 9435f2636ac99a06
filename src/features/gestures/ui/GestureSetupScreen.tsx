import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { getSettings, updateSettings } from '../../../storage/settings';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../../ui/Screen';
import { useStore } from '../../../ui/useStore';
import { proposeSettings, type Proposal } from '../setup/proposeSettings';
import { SETUP_STEPS, SetupRecorder } from '../setup/SetupRecorder';
import { ProposalSummary } from './setup/ProposalSummary';
import { RecordingStep } from './setup/RecordingStep';

function SetupSession({ onRestart }: { onRestart: () => void }) {
  const { database } = useRuntime();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  // The proposal is relative to the settings with which the frames were recorded.
  const [settings] = useState(() => getSettings(database, GESTURE_SETTINGS));
  const [recorder] = useState(() => new SetupRecorder());
  const step = SETUP_STEPS[useStore(recorder.stepIndex)];

  async function saveProposal(proposal: Proposal): Promise<void> {
    await updateSettings(database, GESTURE_SETTINGS, proposal);
    dialogs.showToast({ message: 'Your gestures are saved.' });
    navigation.goBack();
  }

  return (
    <ScreenScrollView>
      <View style={styles.content}>
        {step ? (
          <RecordingStep recorder={recorder} step={step} settings={settings} onCancel={onRestart} />
        ) : (
          <ProposalSummary
            proposal={proposeSettings(recorder.recording, settings)}
            onAccept={(proposal) =>
              dialogs.reportFailure('Your gestures were not saved.', saveProposal(proposal))
            }
            onRestart={onRestart}
          />
        )}
      </View>
    </ScreenScrollView>
  );
}

export function GestureSetupScreen() {
  const navigation = useAppNavigation();
  const [isStarted, setIsStarted] = useState(false);
  return (
    <Screen title="Guided set-up" onBack={() => navigation.goBack()}>
      {isStarted ? (
        <SetupSession onRestart={() => setIsStarted(false)} />
      ) : (
        <EmptyState
          icon={ScanFace}
          title="Find the gestures that suit you"
          description="Put this device where your music will be, and take up your instrument. You will play or sing for 20 seconds, then try each gesture. It takes about a minute, and no picture is stored or sent."
        >
          <Button variant="primary" label="Start" onPress={() => setIsStarted(true)} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 560, alignSelf: 'center' },
});
