import { memo, useEffect, useState } from 'react';
import { Image } from 'react-native';
import { normalizeRect, type Rect, type Size } from '../../../../../protocol/geometry';
import type { Backdrop } from '../../../../../protocol/viewer/inkMessages';
import { getRectStyle } from './getRectStyle';
import type { DisplayedPage } from './useDisplayedPage';

interface BackdropLayerProps extends Pick<DisplayedPage, 'backdrop' | 'renderBackdrop'> {
  pageSize: Size;
  /** The part of the page that must be sharp. */
  region: Rect;
  isZoomed: boolean;
}

function BackdropImage({ dataUri, bounds, pageSize }: Backdrop & { pageSize: Size }) {
  const style = getRectStyle({
    x: bounds.x * pageSize.width,
    y: bounds.y * pageSize.height,
    width: bounds.width * pageSize.width,
    height: bounds.height * pageSize.height,
  });
  // Without `resizeMethod`, Android downsamples an image of more than 2048 pixels.
  return (
    <Image
      aria-hidden
      source={{ uri: dataUri }}
      resizeMode="stretch"
      resizeMethod="none"
      fadeDuration={0}
      style={style}
    />
  );
}

/** The printed page: one image of all of it and, when zoomed, a sharper one of the visible part. */
export const BackdropLayer = memo(function BackdropLayer({
  backdrop,
  renderBackdrop,
  pageSize,
  region,
  isZoomed,
}: BackdropLayerProps) {
  const [detail, setDetail] = useState<Backdrop | null>(null);
  useEffect(() => {
    if (!isZoomed) return;
    let isCurrent = true;
    renderBackdrop(pageSize.width, normalizeRect(region, pageSize)).then(
      (rendered) => {
        if (isCurrent) setDetail(rendered);
      },
      () => setDetail(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [renderBackdrop, pageSize, region, isZoomed]);

  return (
    <>
      <BackdropImage {...backdrop} pageSize={pageSize} />
      {/* The key keeps the previous picture from showing at the new position while this one decodes. */}
      {isZoomed && detail && (
        <BackdropImage key={JSON.stringify(detail.bounds)} {...detail} pageSize={pageSize} />
      )}
    </>
  );
});
