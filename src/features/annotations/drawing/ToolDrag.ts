import type { PageInk, Stroke } from '../../../../ink/pageInk';
import type { Size } from '../../../../protocol/geometry';
import type { Store } from '../../../core/store';
import type { PageSample } from './createStrokes';
import type { ShapeCache } from './ShapeCache';
import type { Viewport } from './Viewport';

/** One use of a tool. Both methods receive every sample since the press. */
export interface ToolDrag {
  previewSamples(samples: PageSample[]): void;
  commitSamples(samples: PageSample[]): void;
}

/** The page that a tool works on. */
export interface ToolTarget {
  /** In ink units. */
  readonly pageSize: Size;
  readonly viewport: Viewport;
  readonly shapeCache: ShapeCache;
  /** Strokes in progress. They have their own layer, so drawing never repaints the other ink. */
  readonly liveStrokes: Store<Stroke[]>;
  /** Replaces the page's ink on the screen while a drag changes what is already there. */
  readonly previewInk: Store<PageInk | null>;
  getInk(): PageInk;
  changeInk(changes: Partial<PageInk>): void;
  /** Resolves to the new text, to `null` to delete the note, or to `undefined` on cancelling. */
  askForNoteText(initialText: string): Promise<string | null | undefined>;
}
