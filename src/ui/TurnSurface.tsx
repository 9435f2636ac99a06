import { useRef } from 'react';
import {
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { classifyContact } from '../../protocol/pointerContact';
import type { PageInput } from '../../protocol/viewer/messages';

interface TurnSurfaceProps extends ViewProps {
  onInput: (input: PageInput) => void;
}

/** Reports taps and swipes as a page does, for a card that covers one. Its buttons keep their taps. */
export function TurnSurface({ onInput, ...props }: TurnSurfaceProps) {
  const { width } = useWindowDimensions();
  const pressRef = useRef({ pageX: 0, pageY: 0, timestamp: 0 });

  function handlePress({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    pressRef.current = { pageX, pageY, timestamp };
  }

  function handleRelease({ nativeEvent: release }: GestureResponderEvent): void {
    const gesture = classifyContact({
      deltaX: release.pageX - pressRef.current.pageX,
      deltaY: release.pageY - pressRef.current.pageY,
      durationMs: release.timestamp - pressRef.current.timestamp,
      screenFraction: release.pageX / width,
    });
    if (gesture?.kind === 'centerTap') onInput({ type: 'centerTapped' });
    else if (gesture) onInput({ type: 'turnRequested', direction: gesture.direction });
  }

  return (
    <View
      {...props}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handlePress}
      onResponderRelease={handleRelease}
    />
  );
}
