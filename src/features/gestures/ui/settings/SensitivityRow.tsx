import { StyleSheet } from 'react-native';
import { SETTING_RANGES, type Gesture } from '../../../../storage/schemas/gestureSettings';
import { AppText } from '../../../../ui/AppText';
import { Slider } from '../../../../ui/Slider';
import { Column, Row } from '../../../../ui/Stack';
import { getAssignments } from '../../gestureAssignments';
import { DIRECTION_LABELS, GESTURE_LABELS } from '../gestureLabels';
import { GestureMeter } from '../GestureMeter';
import type { DraftFieldsProps } from './useSettingsDraft';

interface SensitivityRowProps extends DraftFieldsProps {
  gesture: Gesture;
  isLive: boolean;
}

export function SensitivityRow({ gesture, isLive, draft, onChange }: SensitivityRowProps) {
  const sensitivity = draft.sensitivity[gesture];
  const assignment = getAssignments(draft).find((candidate) => candidate.gesture === gesture);
  return (
    <Row gap="md">
      <Column fill gap="xs">
        <AppText variant={assignment ? 'captionStrong' : 'caption'}>
          {GESTURE_LABELS[gesture]}
          {assignment && ` · ${DIRECTION_LABELS[assignment.direction]}`}
        </AppText>
        <GestureMeter gesture={gesture} sensitivity={sensitivity} isLive={isLive} />
      </Column>
      <Row fill gap="xs">
        <Column fill>
          <Slider
            label={`${GESTURE_LABELS[gesture]} sensitivity`}
            {...SETTING_RANGES.sensitivity}
            value={sensitivity}
            valueText={String(sensitivity)}
            onChange={(value) =>
              onChange({ sensitivity: { ...draft.sensitivity, [gesture]: value } })
            }
          />
        </Column>
        <AppText aria-hidden variant="bodyStrong" style={styles.value}>
          {sensitivity}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 22, textAlign: 'right' } });
