import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column } from '../../../../ui/Stack';
import { SPACING } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { createPrintedOrder } from '../../playingOrder';
import type { ReadingItem } from '../../readingItem';
import {
  PageThumbnail,
  THUMBNAIL_HEIGHT,
  THUMBNAIL_SIZE_PX,
  THUMBNAIL_WIDTH,
} from '../pages/PageThumbnail';
import { usePageImageLoader } from '../pages/usePageImages';

const CELL_WIDTH = THUMBNAIL_WIDTH + SPACING.xs;
const ROW_HEIGHT = THUMBNAIL_HEIGHT + SPACING.sm;

interface PageGridProps {
  item: ReadingItem;
  currentPageIndex: number;
  onSelect: (pageIndex: number) => void;
}

/** The pages of a PDF item as thumbnails, scrolled to the current one. */
export function PageGrid({ item, currentPageIndex, onSelect }: PageGridProps) {
  const loadImage = usePageImageLoader(item.documentId, THUMBNAIL_SIZE_PX);
  const pages = useMemo(() => createPrintedOrder(item), [item]);
  const [width, setWidth] = useState(0);
  const columnCount = Math.floor((width - SPACING.lg) / CELL_WIDTH);
  const currentRowIndex = Math.floor((currentPageIndex - item.startPage) / columnCount);

  return (
    <Column
      testID="page-grid"
      fill
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {columnCount > 0 && (
        <FlatList
          // A mounted FlatList cannot change `numColumns`.
          key={columnCount}
          data={pages}
          numColumns={columnCount}
          keyExtractor={({ pageIndex }) => String(pageIndex)}
          getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
          initialScrollIndex={Math.max(0, currentRowIndex - 1)}
          initialNumToRender={4}
          windowSize={2}
          contentContainerStyle={{ paddingLeft: (width - columnCount * CELL_WIDTH) / 2 }}
          renderItem={({ item: { pageIndex } }) => (
            <Touchable
              aria-label={`Go to page ${pageIndex + 1}`}
              onPress={() => onSelect(pageIndex)}
              style={styles.cell}
            >
              <PageThumbnail
                pageIndex={pageIndex}
                loadImage={loadImage}
                isSelected={pageIndex === currentPageIndex}
              />
            </Touchable>
          )}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
