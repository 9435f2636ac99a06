import type { FaceOutline } from '../../ports/FaceTracker';

export const OUTLINE_VIEW_SIZE = 100;
const FACE_SIZE = 84;

/** Returns an SVG path of the face as a mirror shows it, centred in a square view box. */
export function createOutlinePath(outline: FaceOutline): string {
  const xs = outline.flat().map(([x]) => x);
  const ys = outline.flat().map(([, y]) => y);
  const width = Math.max(...xs) - Math.min(...xs);
  const height = Math.max(...ys) - Math.min(...ys);
  const centerX = Math.min(...xs) + width / 2;
  const centerY = Math.min(...ys) + height / 2;
  const scale = FACE_SIZE / Math.max(width, height);
  const formatOffset = (offset: number) => (OUTLINE_VIEW_SIZE / 2 + offset * scale).toFixed(1);

  return outline
    .map((contour) =>
      contour.map(([x, y]) => `${formatOffset(centerX - x)} ${formatOffset(y - centerY)}`),
    )
    .map((points) => `M${points.join('L')}`)
    .join('');
}
