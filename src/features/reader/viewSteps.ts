import type { PageTheme, View } from '../../../protocol/viewer/views';
import type { DisplaySettings } from '../../storage/schemas/displaySettings';
import { listPageVisits, type PageVisit } from './playingOrder';
import type { ReadingItem } from './readingItem';

/** What shapes the views apart from a document's own settings. */
export interface ReadingEnvironment {
  isLandscape: boolean;
  isDarkMode: boolean;
  /** `null` in page mode. */
  scrollStepPct: number | null;
  /** While a playing order is being recorded, pages come singly and in printed order. */
  isRecordingOrder: boolean;
}

export interface ViewStep {
  view: View;
  /** The pages on screen, starting with the one being read. Empty for a text view. */
  visits: PageVisit[];
}

/** By default a score stays as printed, and a book follows the system's color scheme. */
export function getPageTheme(
  item: ReadingItem,
  settings: DisplaySettings,
  environment: ReadingEnvironment,
): PageTheme {
  return settings.theme ?? (item.type === 'epub' && environment.isDarkMode ? 'dark' : 'light');
}

function createTextStep(
  item: ReadingItem,
  settings: DisplaySettings,
  environment: ReadingEnvironment,
): ViewStep {
  const view: View = {
    kind: 'text',
    documentId: item.documentId,
    startPageIndex: item.startPage,
    endPageIndex: item.endPage,
    theme: getPageTheme(item, settings, environment),
    fit: settings.fit,
    fontSizePct: settings.fontSizePct,
    flow: environment.scrollStepPct === null ? 'paginated' : 'scrolled',
  };
  return { view, visits: [] };
}

function getEffectiveLayout({ layout }: DisplaySettings, environment: ReadingEnvironment) {
  const isSpreadTooWide = layout === 'spread' && !environment.isLandscape;
  return environment.isRecordingOrder || isSpreadTooWide ? 'single' : layout;
}

/** Lists the views that Forward walks through in one PDF or EPUB item. */
export function listViewSteps(
  item: ReadingItem,
  settings: DisplaySettings,
  environment: ReadingEnvironment,
  requiredPage: number | null = null,
): ViewStep[] {
  if (item.type === 'epub') return [createTextStep(item, settings, environment)];

  const layout = getEffectiveLayout(settings, environment);
  const orders = environment.isRecordingOrder ? [] : settings.playingOrders;
  return listPageVisits(item, orders, requiredPage).flatMap(
    (visit, visitIndex, visits): ViewStep[] => {
      const page = {
        documentId: item.documentId,
        pageIndex: visit.pageIndex,
        theme: getPageTheme(item, settings, environment),
        fit: layout === 'halves' ? 'page' : settings.fit,
        cropMargins: settings.cropMargins,
      };
      const pageStep: ViewStep = { view: { kind: 'page', ...page }, visits: [visit] };
      const nextVisit = visits[visitIndex + 1];

      if (layout === 'spread') {
        const isInPreviousSpread =
          settings.spreadStep === 2 ? visitIndex % 2 === 1 : visitIndex > 0 && !nextVisit;
        if (isInPreviousSpread) return [];
      }
      if (layout === 'single' || !nextVisit) return [pageStep];

      const pair = { ...page, nextPageIndex: nextVisit.pageIndex };
      if (layout === 'spread')
        return [{ view: { kind: 'spread', ...pair }, visits: [visit, nextVisit] }];
      const splitY = settings.splitYByPage[visit.pageIndex] ?? null;
      return [pageStep, { view: { kind: 'halves', ...pair, splitY }, visits: [visit, nextVisit] }];
    },
  );
}

/** Finds the step that shows a whole page, on the given pass if the order still has that pass. */
export function findStepIndex(steps: ViewStep[], pageIndex: number, passIndex: number): number {
  const isMatch = (visit: PageVisit | undefined) =>
    visit?.pageIndex === pageIndex && visit.passIndex === passIndex;
  const primaryIndex = steps.findIndex(({ visits }) => isMatch(visits[0]));
  if (primaryIndex >= 0) return primaryIndex;
  const spreadIndex = steps.findIndex(({ visits }) => isMatch(visits[1]));
  if (spreadIndex >= 0) return spreadIndex;
  return passIndex > 0 ? findStepIndex(steps, pageIndex, 0) : 0;
}
