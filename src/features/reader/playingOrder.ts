import type { PlayingStep } from '../../storage/schemas/displaySettings';

/** The pages of one piece in the order in which they are played, with repeats and jumps. */
export type PlayingOrder = PlayingStep[];

export interface PageRange {
  startPage: number;
  endPage: number;
}

export interface PageVisit extends PlayingStep {
  /** How many earlier visits showed the same page. */
  passIndex: number;
}

export function createStep(pageIndex: number): PlayingStep {
  return { pageIndex, landingMark: null };
}

export function createPrintedOrder({ startPage, endPage }: PageRange): PlayingOrder {
  return Array.from({ length: endPage - startPage + 1 }, (_, offset) =>
    createStep(startPage + offset),
  );
}

function getOrderRange(order: PlayingOrder): PageRange {
  const pageIndexes = order.map((step) => step.pageIndex);
  return { startPage: Math.min(...pageIndexes), endPage: Math.max(...pageIndexes) };
}

export function containsPage({ startPage, endPage }: PageRange, pageIndex: number): boolean {
  return pageIndex >= startPage && pageIndex <= endPage;
}

export function findOrderAtPage(
  orders: PlayingOrder[],
  pageIndex: number,
): PlayingOrder | undefined {
  return orders.find((order) => containsPage(getOrderRange(order), pageIndex));
}

/** Tells whether the step at `stepIndex` is reached by a jump instead of a plain page turn. */
export function isJumpTarget(order: PlayingOrder, stepIndex: number): boolean {
  const previousStep = order[stepIndex - 1];
  return previousStep !== undefined && order[stepIndex]?.pageIndex !== previousStep.pageIndex + 1;
}

/** A repeat within one page needs no turn, so consecutive steps on a page become one. */
function mergeRepeatedSteps(order: PlayingOrder): PlayingOrder {
  return order.filter((step, stepIndex) => step.pageIndex !== order[stepIndex - 1]?.pageIndex);
}

export function findOverlappingOrders(orders: PlayingOrder[], order: PlayingOrder): PlayingOrder[] {
  const { startPage, endPage } = getOrderRange(order);
  return orders.filter((other) => {
    const otherRange = getOrderRange(other);
    return otherRange.startPage <= endPage && otherRange.endPage >= startPage;
  });
}

/** Replaces the orders that overlap `order`. An order without a jump is not kept. */
export function insertOrder(orders: PlayingOrder[], order: PlayingOrder): PlayingOrder[] {
  const overlappingOrders = findOverlappingOrders(orders, order);
  const otherOrders = orders.filter((other) => !overlappingOrders.includes(other));
  const steps = mergeRepeatedSteps(order);
  return steps.some((_, stepIndex) => isJumpTarget(steps, stepIndex))
    ? [...otherOrders, steps]
    : otherOrders;
}

/**
 * Lists the pages of `range` as they are played. `requiredPage` is included even if an order skips
 * it, so that the user can still go to that page.
 */
export function listPageVisits(
  range: PageRange,
  orders: PlayingOrder[],
  requiredPage: number | null = null,
): PageVisit[] {
  const steps: PlayingStep[] = [];
  for (let pageIndex = range.startPage; pageIndex <= range.endPage; pageIndex++) {
    const order = findOrderAtPage(orders, pageIndex) ?? [createStep(pageIndex)];
    steps.push(...mergeRepeatedSteps(order.filter((step) => containsPage(range, step.pageIndex))));
    pageIndex = getOrderRange(order).endPage;
  }
  if (steps.length === 0) steps.push(...createPrintedOrder(range));

  if (requiredPage !== null && !steps.some((step) => step.pageIndex === requiredPage)) {
    const laterStepIndex = steps.findIndex((step) => step.pageIndex > requiredPage);
    steps.splice(laterStepIndex >= 0 ? laterStepIndex : steps.length, 0, createStep(requiredPage));
  }

  const passCounts = new Map<number, number>();
  return steps.map((step) => {
    const passIndex = passCounts.get(step.pageIndex) ?? 0;
    passCounts.set(step.pageIndex, passIndex + 1);
    return { ...step, passIndex };
  });
}

/**
 * Appends the page that the user has reached while recording. Paging back several times to reach a
 * repeat records only the page where the paging stops.
 */
export function recordPage(order: PlayingOrder, pageIndex: number): PlayingOrder {
  const lastPage = order.at(-1)?.pageIndex ?? -1;
  if (pageIndex === lastPage) return order;
  const isStillPagingBack = pageIndex < lastPage && lastPage < (order.at(-2)?.pageIndex ?? -1);
  return [...(isStillPagingBack ? order.slice(0, -1) : order), createStep(pageIndex)];
}

export function formatOrder(order: PlayingOrder): string {
  return order.map((step) => step.pageIndex + 1).join(', ');
}
