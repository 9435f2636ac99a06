import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { expandRect } from '../../../../../protocol/geometry';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { RADIUS, useColors } from '../../../../ui/theme';
import { useStore } from '../../../../ui/useStore';
import type { DrawingPage } from '../../drawing/DrawingPage';
import { KeyboardPointer } from '../../drawing/KeyboardPointer';
import { getRectStyle } from './getRectStyle';

const CURSOR_RADIUS = 8;

/** Takes the pointers and the keys that work on the page. */
export const InputLayer = memo(function InputLayer({ page }: { page: DrawingPage }) {
  const { PointerSurface } = useRuntime().services;
  const colors = useColors();
  const keyboard = useMemo(() => new KeyboardPointer(page.viewport, page.pointers), [page]);
  const cursor = useStore(keyboard.cursor);
  return (
    <View
      role="application"
      aria-label="Drawing area. Arrow keys move the cursor, Enter taps, and Space lowers or lifts it."
      tabIndex={0}
      style={[StyleSheet.absoluteFill, styles.layer]}
      onBlur={() => keyboard.setDown(false)}
      onKeyDown={(event) => {
        const { key, shiftKey, ctrlKey, metaKey } = event.nativeEvent;
        if (!ctrlKey && !metaKey && keyboard.handleKey(key, shiftKey)) event.preventDefault();
      }}
    >
      {cursor && (
        <View
          style={[
            getRectStyle(expandRect({ ...cursor, width: 0, height: 0 }, CURSOR_RADIUS)),
            styles.cursor,
            { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.onAccent}` },
            cursor.isDown && { backgroundColor: colors.accent },
          ]}
        />
      )}
      <PointerSurface listener={page.pointers} />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { outlineOffset: -2 },
  cursor: { borderWidth: 2, borderRadius: RADIUS.full },
});
