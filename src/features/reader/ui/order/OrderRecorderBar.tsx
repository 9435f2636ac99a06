import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createPagePosition } from '../../../../storage/schemas/readingPosition';
import { AppText } from '../../../../ui/AppText';
import { Button } from '../../../../ui/Button';
import { Column, Row } from '../../../../ui/Stack';
import { SPACING } from '../../../../ui/theme';
import {
  createPrintedOrder,
  createStep,
  formatOrder,
  recordPage,
  type PlayingOrder,
} from '../../playingOrder';
import type { ReadingSession } from '../../ReadingSession';
import { getPageIndex } from '../../readingState';
import { THUMBNAIL_SIZE_PX } from '../pages/PageThumbnail';
import { usePageImageLoader } from '../pages/usePageImages';
import { ReaderBar } from '../ReaderBar';
import { PageStrip } from './PageStrip';

interface OrderRecorderBarProps {
  session: ReadingSession;
  /** Receives `null` if the user cancels. */
  onFinish: (order: PlayingOrder | null) => void;
}

/** Records the pages that the user visits, from the current one on. */
export function OrderRecorderBar({ session, onFinish }: OrderRecorderBarProps) {
  const state = session.state.getState();
  const { item } = state;
  const pageIndex = getPageIndex(state) ?? item.startPage;
  const [order, setOrder] = useState([createStep(pageIndex)]);
  const pages = useMemo(() => createPrintedOrder(item), [item]);
  const loadImage = usePageImageLoader(item.documentId, THUMBNAIL_SIZE_PX);

  // A subscription sees every page, even when React renders several quick turns as one.
  useEffect(
    () =>
      session.state.subscribe(() => {
        const visitedPage = getPageIndex(session.state.getState());
        if (visitedPage !== null) setOrder((steps) => recordPage(steps, visitedPage));
      }),
    [session],
  );

  return (
    <ReaderBar edge="bottom">
      <Column gap="sm" style={styles.content}>
        <Row gap="sm">
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            style={styles.order}
          >{`Recording: ${formatOrder(order)}`}</AppText>
          <Button label="Cancel" onPress={() => onFinish(null)} />
          <Button label="Done" variant="primary" onPress={() => onFinish(order)} />
        </Row>
        <AppText variant="caption" color="textMuted">
          Turn the pages as you play them. Tap a page to jump to it.
        </AppText>
        <PageStrip
          steps={pages}
          loadImage={loadImage}
          focusedIndex={pageIndex - item.startPage}
          highlightsFocus
          getLabel={(pageNumber) => `Jump to page ${pageNumber}`}
          onPress={(targetPage) => void session.goToPosition(createPagePosition(targetPage))}
        />
      </Column>
    </ReaderBar>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.sm }, order: { flex: 1 } });
