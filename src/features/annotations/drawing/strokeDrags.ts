import type { Stroke } from '../../../../ink/pageInk';
import { createStrokes, type PageSample, type StrokeStyle } from './createStrokes';
import type { ToolDrag, ToolTarget } from './ToolDrag';

/** Draws a line, or carries a stamp to where the pointer lifts. */
export function startDrawingDrag(target: ToolTarget, style: StrokeStyle): ToolDrag {
  const getStrokes = (samples: PageSample[]) =>
    createStrokes(style, style.stamp ? samples.slice(-1) : samples);
  return {
    previewSamples: (samples) => target.liveStrokes.setState(getStrokes(samples)),
    commitSamples(samples) {
      const strokes = getStrokes(samples);
      if (strokes.length > 0)
        target.changeInk({ strokes: [...target.getInk().strokes, ...strokes] });
    },
  };
}

function commitErasure(target: ToolTarget, erasers: Stroke[]): void {
  const { strokes } = target.getInk();
  const erasedStrokes = [...strokes, ...erasers];
  const shapesBefore = target.shapeCache.getShapes(strokes);
  const shapesAfter = target.shapeCache.getShapes(erasedStrokes);
  if (shapesBefore.every((shape, index) => shape === shapesAfter[index])) return;
  target.changeInk({ strokes: shapesAfter.length > 0 ? erasedStrokes : [] });
}

export function startErasingDrag(target: ToolTarget, style: StrokeStyle): ToolDrag {
  return {
    // The preview erases only the newest segment, so its cost does not grow with the stroke.
    previewSamples(samples) {
      const { strokes, notes } = target.previewInk.getState() ?? target.getInk();
      const segment = createStrokes(style, samples.slice(-2));
      target.previewInk.setState({ strokes: [...strokes, ...segment], notes });
    },
    commitSamples: (samples) => commitErasure(target, createStrokes(style, samples)),
  };
}
