import { useIsFocused } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { useWakeLock } from '../../../../runtime/useWakeLock';
import { GESTURES } from '../../../../storage/schemas/gestureSettings';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { SectionHeader } from '../../../../ui/SectionHeader';
import { Column, Row } from '../../../../ui/Stack';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { CameraNotice } from '../CameraNotice';
import { FacePreview } from '../FacePreview';
import { useCamera } from '../useCamera';
import { SensitivityRow } from './SensitivityRow';
import type { DraftFieldsProps } from './useSettingsDraft';

const NO_TURNS = { forward: 0, back: 0 };

/** Tries the draft on the camera, which runs only from "Start preview" until the user leaves. */
export function PreviewSection({ draft, onChange }: DraftFieldsProps) {
  const { haptics } = useRuntime().services;
  const [isLive, setIsLive] = useState(false);
  const [turnCounts, setTurnCounts] = useState(NO_TURNS);
  if (!useIsFocused() && isLive) setIsLive(false);

  useWakeLock(isLive);
  useCamera({
    isActive: isLive,
    settings: draft,
    needsEveryFrame: true,
    onRecognition({ event }) {
      if (!event) return;
      haptics.playTick();
      setTurnCounts((counts) => ({ ...counts, [event.direction]: counts[event.direction] + 1 }));
    },
  });

  return (
    <Column>
      <SectionHeader title="Preview" />
      <Column gap="md">
        {isLive && <CameraNotice onDismiss={() => setIsLive(false)} />}
        <FacePreview height={200} isLive={isLive} />
        <Row gap="md" wrap>
          <Column style={{ flexGrow: 1, flexBasis: 140 }}>
            <AppText aria-live="polite" variant="caption" color="textMuted">
              {isLive
                ? `Turns: ${turnCounts.forward} forward, ${turnCounts.back} back`
                : 'Try your gestures. No picture is stored or sent.'}
            </AppText>
          </Column>
          <Button
            label={isLive ? 'Stop preview' : 'Start preview'}
            icon={isLive ? VideoOff : Video}
            onPress={() => {
              setIsLive(!isLive);
              setTurnCounts(NO_TURNS);
            }}
          />
        </Row>
        <Column>
          <SectionHeader title="Sensitivity" />
          <AppText variant="caption" color="textMuted">
            A gesture counts while its bar is past the mark, and the line below shows the hold. A
            higher sensitivity needs a smaller movement.
          </AppText>
        </Column>
        <Column gap="xs">
          {GESTURES.map((gesture) => (
            <SensitivityRow
              key={gesture}
              gesture={gesture}
              isLive={isLive}
              draft={draft}
              onChange={onChange}
            />
          ))}
        </Column>
        <SwitchRow
          label="Swap left and right"
          description="For a camera that mirrors: your right wink moves the Left wink bar."
          isOn={draft.swapSides}
          onChange={(swapSides) => onChange({ swapSides })}
        />
      </Column>
    </Column>
  );
}
