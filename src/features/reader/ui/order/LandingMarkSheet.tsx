import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clampNumber } from '../../../../../protocol/numbers';
import type { PlayingStep } from '../../../../storage/schemas/displaySettings';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { Sheet, SHEET_PADDING } from '../../../../ui/dialogs/Sheet';
import { LoadingState } from '../../../../ui/Progress';
import { RADIUS } from '../../../../ui/theme';
import { usePageImage, usePageImageLoader } from '../pages/usePageImages';

const MAX_PAGE_WIDTH = 432;
const PAGE_IMAGE_SIZE_PX = 1200;
const MARK_SIZE = 36;
const INITIAL_MARK = { x: 0.15, y: 0.15 };
const MOVES_BY_KEY: Record<string, [number, number]> = {
  ArrowLeft: [-0.02, 0],
  ArrowRight: [0.02, 0],
  ArrowUp: [0, -0.02],
  ArrowDown: [0, 0.02],
};

interface LandingMarkSheetProps {
  documentId: string;
  step: PlayingStep;
  onClose: (changedStep?: PlayingStep) => void;
}

/** Lets the user point at the bar where a jump lands. */
export function LandingMarkSheet({ documentId, step, onClose }: LandingMarkSheetProps) {
  const window = useWindowDimensions();
  const image = usePageImage(usePageImageLoader(documentId, PAGE_IMAGE_SIZE_PX), step.pageIndex);
  const [mark, setMark] = useState(step.landingMark ?? INITIAL_MARK);
  const moveMark = (x: number, y: number) =>
    setMark({ x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) });

  const aspectRatio = image ? image.widthPx / image.heightPx : 1;
  const width = Math.min(
    MAX_PAGE_WIDTH,
    window.width - 2 * SHEET_PADDING,
    0.6 * window.height * aspectRatio,
  );
  const height = width / aspectRatio;
  const footer = (
    <>
      <Button label="No mark" onPress={() => onClose({ ...step, landingMark: null })} />
      <Button
        label="Set mark"
        variant="primary"
        onPress={() => onClose({ ...step, landingMark: mark })}
      />
    </>
  );
  return (
    <Sheet title="Landing mark" onClose={onClose} footer={footer}>
      <AppText color="textMuted">
        Tap where the music continues. It flashes when you arrive.
      </AppText>
      {image ? (
        <View
          role="group"
          aria-label="Landing mark position. The arrow keys move it."
          tabIndex={0}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) =>
            moveMark(nativeEvent.locationX / width, nativeEvent.locationY / height)
          }
          onKeyDown={({ nativeEvent }) => {
            const [deltaX, deltaY] = MOVES_BY_KEY[nativeEvent.key] ?? [0, 0];
            moveMark(mark.x + deltaX, mark.y + deltaY);
          }}
          style={[styles.page, { width, height }]}
        >
          <Image source={{ uri: image.dataUri }} style={StyleSheet.absoluteFill} />
          <View style={[styles.mark, { left: mark.x * width, top: mark.y * height }]} />
        </View>
      ) : (
        <LoadingState label="Loading the page" />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    pointerEvents: 'box-only',
    boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.15)',
  },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    margin: -MARK_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: 'rgb(224, 138, 0)',
    backgroundColor: 'rgba(255, 184, 28, 0.25)',
  },
});
