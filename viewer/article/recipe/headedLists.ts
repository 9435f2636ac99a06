import { collapseWhitespace, readTextLines } from '../text';
import type { RecipeLine } from './Recipe';

const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6';
const MAX_SECTION_NAME_LENGTH = 60;

/** Returns the short label, such as "For the salad:", that precedes the list of `item`. */
function readSectionName(item: Element, heading: Element): string {
  const label = item.parentElement?.previousElementSibling;
  if (!label || label.contains(heading) || label.matches('ul, ol')) return '';
  const name = collapseWhitespace(label.textContent).replace(/:$/, '');
  return name.length <= MAX_SECTION_NAME_LENGTH ? name : '';
}

/** Lists the items from `heading` up to the next heading of the same or a higher rank. */
function findSectionItems(heading: Element, scope: Element): Element[] {
  const elements = Array.from(scope.querySelectorAll(`${HEADING_SELECTOR}, li:not(li li)`));
  const followingElements = elements.slice(elements.indexOf(heading) + 1);
  const endIndex = followingElements.findIndex(
    (element) => element.matches(HEADING_SELECTOR) && element.localName <= heading.localName,
  );
  const items = followingElements
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .filter((element) => element.localName === 'li');
  // The smallest scope with items is used, so that the last section does not run into the footer.
  const canWiden = items.length === 0 && endIndex < 0;
  return canWiden && scope.parentElement ? findSectionItems(heading, scope.parentElement) : items;
}

/** Reads the list items under the first heading that matches `headingPattern` and has any. */
export function readHeadedList(page: Document, headingPattern: RegExp): RecipeLine[] {
  for (const heading of page.querySelectorAll(HEADING_SELECTOR)) {
    if (!headingPattern.test(heading.textContent.trim()) || heading.closest('nav')) continue;
    const lines = findSectionItems(heading, heading)
      .map((item) => ({
        text: readTextLines(item).join(' '),
        section: readSectionName(item, heading),
      }))
      .filter(({ text }) => text);
    if (lines.length > 0) return lines;
  }
  return [];
}
