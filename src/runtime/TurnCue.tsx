import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Emitter } from '../core/emitter';
import type { TurnOutcome } from '../core/TurnOutcome';
import { Icon } from '../ui/Icon';
import { RADIUS, useColors } from '../ui/theme';
import { useRuntime } from './RuntimeContext';

const CUE_DURATION_MS = 600;

const MOVE_CUES = {
  forward: { icon: ArrowRight, label: 'Turned forward' },
  back: { icon: ArrowLeft, label: 'Turned back' },
};
const EDGE_CUES = {
  forward: { icon: ArrowRightToLine, label: 'At the end' },
  back: { icon: ArrowLeftToLine, label: 'At the start' },
};

/** Confirms each turn with an arrow in the margin and a haptic tick; at either end, with no tick. */
export function TurnCue({
  subscribeToTurns,
}: {
  subscribeToTurns: Emitter<TurnOutcome>['subscribe'];
}) {
  const { haptics } = useRuntime().services;
  const colors = useColors();
  const [outcome, setOutcome] = useState<TurnOutcome | null>(null);

  useEffect(
    () =>
      subscribeToTurns((nextOutcome) => {
        if (nextOutcome.didMove) haptics.playTick();
        setOutcome(nextOutcome);
      }),
    [subscribeToTurns, haptics],
  );

  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setOutcome(null), CUE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  if (!outcome) return null;
  const { icon, label } = (outcome.didMove ? MOVE_CUES : EDGE_CUES)[outcome.direction];
  const backgroundColor = outcome.didMove ? colors.accent : colors.warning;
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.cue, styles[outcome.direction], { backgroundColor }]}
    >
      <Icon icon={icon} size={22} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    position: 'absolute',
    top: '50%',
    width: 26,
    height: 88,
    marginTop: -44,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.85,
    pointerEvents: 'none',
  },
  forward: { right: 0, borderTopLeftRadius: RADIUS.lg, borderBottomLeftRadius: RADIUS.lg },
  back: { left: 0, borderTopRightRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
});
