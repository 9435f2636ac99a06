import { createInkShapes } from '../../../../../ink/inkShapes';
import { createRect, intersectRects, uniteRects } from '../../../../../protocol/geometry';
import { useStore } from '../../../../ui/useStore';
import type { DrawingPage } from '../../drawing/DrawingPage';
import { InkSvg, type InkLayerProps } from './InkSvg';

/** The layer grows in steps of this many points, so that most frames need no layout. */
const GRID_SIZE = 128;

/** The stroke in progress. It is repainted on every move, so it covers only the stroke's bounds. */
export function LiveInkLayer({ page, ...props }: InkLayerProps & { page: DrawingPage }) {
  const shapes = createInkShapes(useStore(page.liveStrokes), page.pageSize);
  if (shapes.length === 0) return null;

  const { x, y, width, height } = shapes.map(({ bounds }) => bounds).reduce(uniteRects);
  const cellsPerUnit = props.pageSize.width / page.pageSize.width / GRID_SIZE;
  const gridRect = createRect(
    Math.floor(x * cellsPerUnit) * GRID_SIZE,
    Math.floor(y * cellsPerUnit) * GRID_SIZE,
    Math.ceil((x + width) * cellsPerUnit) * GRID_SIZE,
    Math.ceil((y + height) * cellsPerUnit) * GRID_SIZE,
  );
  const region = intersectRects(gridRect, props.region);
  return region && <InkSvg {...props} region={region} shapes={shapes} />;
}
