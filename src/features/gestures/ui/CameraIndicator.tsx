import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../runtime/useRecords';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { RADIUS, SPACING, useColors, type ColorName } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import { getAssignments } from '../gestureAssignments';
import type { TrackerState } from '../trackerMachine';
import type { TrackingProblem } from '../TrackingProblemDetector';
import { GESTURE_LABELS } from './gestureLabels';
import { useGestures } from './GestureProvider';
import { useRecognition } from './useRecognition';

interface Appearance {
  label: string;
  icon: LucideIcon;
  color: ColorName;
}

const COOLDOWN_APPEARANCE: Appearance = { label: 'Cooldown', icon: Hourglass, color: 'accent' };
const APPEARANCES: Record<Exclude<TrackerState, 'idle'>, Appearance> = {
  searching: { label: 'Searching', icon: Search, color: 'warning' },
  tracking: { label: 'Tracking', icon: Eye, color: 'success' },
  fired: COOLDOWN_APPEARANCE,
  cooldown: COOLDOWN_APPEARANCE,
};

const PROBLEM_LABELS: Record<TrackingProblem, string> = {
  noFace: 'No face',
  tooFar: 'Too far',
  turnedAway: 'Turned away',
  cameraTooSlow: 'Camera too slow',
};

function HoldFill() {
  const colors = useColors();
  const progress = useRecognition(({ turnProgress }) => turnProgress) ?? 0;
  return (
    <View style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors.success }]} />
  );
}

/** Names the gesture to make, such as "Right wink turns forward". */
function GestureHint() {
  const [assignment] = getAssignments(useSettings(GESTURE_SETTINGS));
  if (!assignment) return null;
  return (
    <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.hint}>
      {`· ${GESTURE_LABELS[assignment.gesture]} turns ${assignment.direction}`}
    </AppText>
  );
}

/** The tracker's state, low enough to fit in a page's margin. It fills while a gesture is held. */
export function CameraIndicator({ showsHint }: { showsHint?: boolean }) {
  const { camera } = useGestures();
  const colors = useColors();
  const state = useStore(camera.state);
  const problem = useStore(camera.problem);
  if (state === 'idle') return null;

  const { label, icon, color } = APPEARANCES[state];
  const tint = problem ? 'warning' : color;
  const backgroundColor = tint === 'warning' ? colors.warningMuted : colors.surface;
  return (
    <View style={[styles.indicator, { backgroundColor, borderColor: colors[tint] }]}>
      {state === 'tracking' && <HoldFill />}
      <Row gap="xs" style={styles.content}>
        <Icon
          icon={problem && state === 'tracking' ? TriangleAlert : icon}
          size={16}
          color={tint}
        />
        <AppText role="status" variant="captionStrong" color={tint} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        {problem && (
          <AppText aria-live="polite" variant="caption" maxFontSizeMultiplier={1.3}>
            {PROBLEM_LABELS[problem]}
          </AppText>
        )}
        {showsHint && !problem && <GestureHint />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: SPACING.sm },
  hint: { flexShrink: 1 },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.55 },
});
