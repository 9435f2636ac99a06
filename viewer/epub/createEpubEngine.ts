import { ViewerError } from '../../protocol/viewer/ViewerError';
import type { TextView } from '../../protocol/viewer/views';
import type { DocumentEngine, EngineContext } from '../DocumentEngine';
import type { TextScreen } from './TextScreen';

interface EpubEngine extends DocumentEngine<TextView> {
  filterVisibleAnchors(anchors: string[]): string[];
  getScreen(): TextScreen | null;
  addScreenListener(listener: () => void): void;
}

const rejectAsUnsupported = () =>
  Promise.reject(new ViewerError('unsupportedFormat', 'EPUB is not supported'));

export const createEpubEngine: (context: EngineContext) => EpubEngine = () => ({
  openDocument: rejectAsUnsupported,
  getOutline: rejectAsUnsupported,
  renderPageImage: rejectAsUnsupported,
  showView: rejectAsUnsupported,
  moveWithinView: rejectAsUnsupported,
  closeDocument: () => undefined,
  prepareViews: () => undefined,
  hideView: () => undefined,
  filterVisibleAnchors: () => [],
  getScreen: () => null,
  addScreenListener: () => undefined,
});
