import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../../runtime/useBackButton';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const UNLOCK_HOLD_MS = 1200;
const HINT_DURATION_MS = 3000;

/** The only way out of the performance lock. While it is mounted, the system's Back does nothing. */
export function UnlockButton({ onUnlock }: { onUnlock: () => void }) {
  const colors = useColors();
  const [phase, setPhase] = useState<'hint' | 'idle' | 'holding'>('hint');
  const unlock = useEffectEvent(onUnlock);

  useEffect(() => {
    if (phase === 'idle') return;
    const timer =
      phase === 'holding'
        ? setTimeout(() => unlock(), UNLOCK_HOLD_MS)
        : setTimeout(() => setPhase('idle'), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  useBackButton(true, () => undefined);

  const isHolding = phase === 'holding';
  const color = isHolding ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label="Hold to unlock"
      accessibilityActions={[{ name: 'unlock', label: 'Unlock' }]}
      onAccessibilityAction={onUnlock}
      onPressIn={() => setPhase('holding')}
      onPressOut={() => setPhase('hint')}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[styles.badge, { backgroundColor: isHolding ? colors.accent : colors.surfaceMuted }]}
      >
        <Icon icon={Lock} size={16} color={color} />
        {phase !== 'idle' && (
          <AppText variant="captionStrong" color={color} selectable={false}>
            {isHolding ? 'Keep holding' : 'Hold to unlock'}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, alignItems: 'flex-start' },
  badge: { minHeight: 32, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.full },
});
