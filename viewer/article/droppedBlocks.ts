import { listAncestors } from '../webpage/elementTree';
import { listTextNodes } from './text';

const HEADING_SELECTOR = 'h2, h3, h4';
const LIST_SELECTOR = 'ul, ol, dl';
const CONTAINER_SELECTOR = `${LIST_SELECTOR}, table, figure`;
const BLOCK_SELECTOR = `:is(${HEADING_SELECTOR}, ${CONTAINER_SELECTOR}, p, pre):not(:is(${CONTAINER_SELECTOR}) *)`;

const BOILERPLATE_SELECTOR =
  'nav, aside, header, footer, form, [role="navigation"], [aria-hidden="true"]';
const BOILERPLATE_NAME_PATTERN =
  /\bads?\b|advert|breadcrumb|comment|footer|menu|\bmeta\b|newsletter|promo|related|review|share|sidebar|social|\btoc\b/i;

function isBoilerplate(block: Element, scope: Element): boolean {
  const ancestors = listAncestors(block);
  return ancestors.slice(0, ancestors.indexOf(scope)).some((element) => {
    const names = `${element.id} ${element.classList.value}`;
    return element.matches(BOILERPLATE_SELECTOR) || BOILERPLATE_NAME_PATTERN.test(names);
  });
}

/** The items of a menu consist of nothing but links. */
function isMenu(list: Element): boolean {
  const textItems = Array.from(list.children).filter((item) =>
    listTextNodes(item).some(
      (node) => /[\p{L}\p{N}]/u.test(node.data) && !node.parentElement?.closest('a, button'),
    ),
  );
  return textItems.length <= list.children.length / 2;
}

/**
 * Readability scores only paragraphs, so it drops lists beside them, such as a recipe's ingredients
 * and steps, and headings beside links. Returns those blocks of the page, in document order.
 */
export function findDroppedBlocks(keptSources: Element[]): Element[] {
  const commonAncestor = listAncestors(keptSources[0] ?? null).find((ancestor) =>
    ancestor.contains(keptSources.at(-1) ?? null),
  );
  const scope = commonAncestor?.closest('article, main, [role="main"]') ?? commonAncestor;
  if (!scope) return [];

  const keptElements = new Set(keptSources);
  const droppedBlocks: Element[] = [];
  let isNextBlockShown = false;
  for (const block of Array.from(scope.querySelectorAll(BLOCK_SELECTOR)).reverse()) {
    if (block.getClientRects().length === 0) continue;
    const isContent: boolean = block.matches(HEADING_SELECTOR)
      ? isNextBlockShown
      : block.matches(LIST_SELECTOR) && !isMenu(block);
    const isDropped: boolean =
      !keptElements.has(block) && isContent && !isBoilerplate(block, scope);
    if (isDropped) droppedBlocks.unshift(block);
    isNextBlockShown = isDropped || keptElements.has(block);
  }
  return droppedBlocks;
}
