import { createInkShapes, type InkShape, type ShapePrefix } from '../../../../ink/inkShapes';
import type { Stroke } from '../../../../ink/pageInk';
import type { Size } from '../../../../protocol/geometry';

/** Computes each stroke's geometry once. Editing only appends, so a stroke identifies its prefix. */
export class ShapeCache {
  private readonly prefixesByLastStroke = new WeakMap<Stroke, ShapePrefix>();

  constructor(private readonly pageSize: Size) {}

  getShapes(strokes: readonly Stroke[]): readonly InkShape[] {
    const prefix = strokes.reduceRight<ShapePrefix | undefined>(
      (found, stroke) => found ?? this.prefixesByLastStroke.get(stroke),
      undefined,
    );
    if (prefix?.strokeCount === strokes.length) return prefix.shapes;

    const shapes = createInkShapes(strokes, this.pageSize, prefix);
    const lastStroke = strokes.at(-1);
    if (lastStroke)
      this.prefixesByLastStroke.set(lastStroke, { strokeCount: strokes.length, shapes });
    return shapes;
  }
}
