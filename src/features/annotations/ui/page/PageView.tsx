import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageInk } from '../../../../../ink/pageInk';
import { expandRect, intersectRects, type Rect } from '../../../../../protocol/geometry';
import { useStore } from '../../../../ui/useStore';
import { BackdropLayer } from './BackdropLayer';
import { InkSvg } from './InkSvg';
import { InputLayer } from './InputLayer';
import { LiveInkLayer } from './LiveInkLayer';
import { NoteText } from './NoteText';
import type { DisplayedPage } from './useDisplayedPage';

const SETTLE_DELAY_MS = 120;
/** How far beyond the viewport the page is rendered, so that a short pan reveals no gap. */
const OVERDRAW = 120;

type PageViewProps = DisplayedPage & { ink: PageInk };

/** Renders only what is near the viewport, since a native SVG view is a bitmap of its full size. */
const PageContent = memo(function PageContent({
  page,
  theme,
  backdrop,
  renderBackdrop,
  ink,
  pageRect,
}: PageViewProps & { pageRect: Rect }) {
  const { strokes, notes } = useStore(page.previewInk) ?? ink;
  const region = useMemo(() => {
    const wholePage = { ...pageRect, x: 0, y: 0 };
    const viewportRect = { ...page.viewport.size, x: -pageRect.x, y: -pageRect.y };
    return intersectRects(wholePage, expandRect(viewportRect, OVERDRAW)) ?? wholePage;
  }, [page, pageRect]);
  const layerProps = { region, pageSize: pageRect, theme };
  return (
    <>
      <BackdropLayer
        {...layerProps}
        backdrop={backdrop}
        renderBackdrop={renderBackdrop}
        isZoomed={pageRect.width > page.viewport.fitWidth}
      />
      <InkSvg {...layerProps} shapes={page.shapeCache.getShapes(strokes)} />
      {notes.map((note, index) => (
        <NoteText key={index} note={note} pageSize={pageRect} theme={theme} />
      ))}
      <LiveInkLayer {...layerProps} page={page} />
    </>
  );
});

/** A pan or pinch only transforms the page. It is rendered again when the movement pauses. */
export function PageView(props: PageViewProps) {
  const pageRect = useStore(props.page.viewport.pageRect);
  const [settledRect, setSettledRect] = useState(pageRect);
  useEffect(() => {
    const timer = setTimeout(() => setSettledRect(pageRect), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pageRect]);

  const { width, height } = settledRect;
  const transform = [
    { translateX: pageRect.x },
    { translateY: pageRect.y },
    { scale: pageRect.width / width },
  ];
  return (
    <>
      <View
        role="group"
        aria-label="Marked page"
        style={[styles.page, { width, height, transform }]}
      >
        <PageContent {...props} pageRect={settledRect} />
      </View>
      <InputLayer page={props.page} />
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
