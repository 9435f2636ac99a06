import { getInkPageSize } from '../../../../ink/inkUnits';
import type { PageInk, Stroke } from '../../../../ink/pageInk';
import type { Size } from '../../../../protocol/geometry';
import { createStore } from '../../../core/store';
import type { PointerSample } from '../../../ports/PointerSurface';
import type { ToolSettings } from '../../../storage/schemas/annotationTools';
import type { EditHistory } from '../EditHistory';
import type { PageSample } from './createStrokes';
import { startNoteDrag } from './noteDrag';
import { PointerRouter, type PointerDrag } from './PointerRouter';
import { ShapeCache } from './ShapeCache';
import { startDrawingDrag, startErasingDrag } from './strokeDrags';
import type { ToolDrag, ToolTarget } from './ToolDrag';
import { getToolSize } from './toolSizes';
import { Viewport } from './Viewport';

export interface DrawingContext {
  history: EditHistory;
  getToolSettings: () => ToolSettings;
  canFingerDraw: () => boolean;
  askForNoteText: ToolTarget['askForNoteText'];
}

/** The displayed page of the editor. It applies the current tool to the pointers that draw. */
export class DrawingPage implements ToolTarget {
  readonly pageSize: Size;
  readonly viewport: Viewport;
  readonly shapeCache: ShapeCache;
  readonly pointers: PointerRouter;
  readonly liveStrokes = createStore<Stroke[]>([]);
  readonly previewInk = createStore<PageInk | null>(null);

  constructor(
    private readonly context: DrawingContext,
    pageSize: Size,
    areaSize: Size,
  ) {
    this.pageSize = getInkPageSize(pageSize);
    this.viewport = new Viewport(areaSize, pageSize);
    this.shapeCache = new ShapeCache(this.pageSize);
    this.pointers = new PointerRouter(this.viewport, {
      canFingerDraw: context.canFingerDraw,
      startDrag: (sample) => this.startDrag(sample),
    });
  }

  getInk(): PageInk {
    return this.context.history.getCurrentPage();
  }

  changeInk(changes: Partial<PageInk>): void {
    this.context.history.changeInk(changes);
  }

  askForNoteText(initialText: string) {
    return this.context.askForNoteText(initialText);
  }

  private startToolDrag(settings: ToolSettings, start: PageSample): ToolDrag {
    const { tool, stamp, styles } = settings;
    const { color } = styles[tool];
    const width = getToolSize(settings, this.context.history.getCurrentPage());
    switch (tool) {
      case 'pen':
      case 'highlighter':
        return startDrawingDrag(this, { tool, color, width });
      case 'stamp':
        return startDrawingDrag(this, { tool: 'pen', color, width, stamp });
      case 'eraser':
        return startErasingDrag(this, { tool, color, width });
      case 'note':
        return startNoteDrag(this, { color, fontSize: width }, start);
    }
  }

  private startDrag(firstSample: PointerSample): PointerDrag {
    const settings = this.context.getToolSettings();
    const convertSample = (sample: PointerSample): PageSample => ({
      ...this.viewport.normalizePoint(sample),
      pressure: settings.tool === 'pen' ? sample.pressure : null,
    });
    const start = convertSample(firstSample);
    const samples = [start];
    const drag = this.startToolDrag(settings, start);
    drag.previewSamples(samples);
    return {
      addSample(sample) {
        samples.push(convertSample(sample));
        drag.previewSamples(samples);
      },
      commitDrag: () => {
        drag.commitSamples(samples);
        this.clearPreview();
      },
      abortDrag: () => this.clearPreview(),
    };
  }

  private clearPreview(): void {
    this.liveStrokes.setState([]);
    this.previewInk.setState(null);
  }
}
