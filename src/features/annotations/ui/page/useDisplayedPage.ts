import { useCallback, useState } from 'react';
import { PixelRatio, type LayoutChangeEvent } from 'react-native';
import { getPageTheme } from '../../../../../ink/textPage';
import { UNIT_RECT, type Rect } from '../../../../../protocol/geometry';
import type { Backdrop } from '../../../../../protocol/viewer/inkMessages';
import type { PageTheme } from '../../../../../protocol/viewer/views';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import type { AnnotationFields } from '../../../../storage/schemas/annotation';
import { DrawingPage, type DrawingContext } from '../../drawing/DrawingPage';
import { useAsyncResult } from '../useAsyncResult';

/** How the Reader was displaying the page. */
export interface PageAppearance {
  theme: PageTheme;
  /** Fits the page's width and scrolls to this fraction of its height. `null` fits all of it. */
  initialScrollY: number | null;
}

export interface DisplayedPage {
  page: DrawingPage;
  theme: PageTheme;
  /** The whole page at the size at which it fits. */
  backdrop: Backdrop;
  /** Renders `bounds`, in fractions of the page, for a page that is `pageWidth` points wide. */
  renderBackdrop: (pageWidth: number, bounds: Rect) => Promise<Backdrop>;
}

/** Loads the page of `annotation`, fitted into the view that reports to `onAreaLayout`. */
export function useDisplayedPage(
  context: DrawingContext,
  { documentId, page: pageIndex, textPage }: AnnotationFields,
  { theme, initialScrollY }: PageAppearance,
) {
  const { viewer } = useRuntime();
  const [{ width, height }, setAreaSize] = useState({ width: 0, height: 0 });

  const loadPage = useCallback(async (): Promise<DisplayedPage | null> => {
    if (width === 0) return null;
    const renderBackdrop = (pageWidth: number, bounds: Rect) =>
      viewer.sendCommand('renderBackdrop', {
        documentId,
        pageIndex,
        textPage,
        theme,
        bounds,
        pageWidthPx: pageWidth * PixelRatio.get(),
      });
    const pageSize =
      textPage?.layout ?? (await viewer.sendCommand('getPdfPageSize', { documentId, pageIndex }));
    const page = new DrawingPage(context, pageSize, { width, height });
    if (initialScrollY !== null) page.viewport.fillWidth(initialScrollY);
    return {
      page,
      theme: getPageTheme(textPage?.layout, theme),
      backdrop: await renderBackdrop(page.viewport.fitWidth, UNIT_RECT),
      renderBackdrop,
    };
  }, [viewer, context, documentId, pageIndex, textPage, theme, initialScrollY, width, height]);

  const { value: displayed, failure } = useAsyncResult(loadPage);
  const onAreaLayout = (event: LayoutChangeEvent) => setAreaSize(event.nativeEvent.layout);
  return { displayed, failure, onAreaLayout };
}
