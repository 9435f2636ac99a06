import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import type { PlayingOrder } from '../../playingOrder';
import { PageThumbnail, THUMBNAIL_HEIGHT, THUMBNAIL_WIDTH } from '../pages/PageThumbnail';
import type { PageImageLoader } from '../pages/usePageImages';

const CELL_WIDTH = THUMBNAIL_WIDTH + SPACING.sm;

interface PageStripProps {
  steps: PlayingOrder;
  loadImage: PageImageLoader;
  /** The index of the step that is kept in view. */
  focusedIndex: number;
  highlightsFocus?: boolean;
  getLabel: (pageNumber: number, stepIndex: number) => string;
  renderBadge?: (stepIndex: number) => ReactNode;
  onPress: (pageIndex: number, stepIndex: number) => void;
}

/** A horizontal row of page thumbnails. */
export function PageStrip({
  steps,
  loadImage,
  focusedIndex,
  highlightsFocus,
  getLabel,
  renderBadge,
  onPress,
}: PageStripProps) {
  const listRef = useRef<FlatList>(null);
  const offset = Math.max(0, focusedIndex - 1.3) * CELL_WIDTH;
  useEffect(() => listRef.current?.scrollToOffset({ offset, animated: false }), [offset]);
  return (
    <FlatList
      ref={listRef}
      horizontal
      data={steps}
      windowSize={3}
      style={styles.list}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
      onContentSizeChange={() => listRef.current?.scrollToOffset({ offset, animated: false })}
      renderItem={({ index }) => {
        const pageIndex = steps[index]?.pageIndex ?? 0;
        return (
          <Touchable
            aria-label={getLabel(pageIndex + 1, index)}
            onPress={() => onPress(pageIndex, index)}
            style={styles.cell}
          >
            <PageThumbnail
              pageIndex={pageIndex}
              loadImage={loadImage}
              isSelected={highlightsFocus && index === focusedIndex}
            />
            {renderBadge?.(index)}
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, minHeight: THUMBNAIL_HEIGHT },
  cell: { width: CELL_WIDTH },
});
