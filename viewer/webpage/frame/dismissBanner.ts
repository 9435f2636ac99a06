import { getEventElement, listAncestors } from '../elementTree';

const BANNER_NAME_PATTERN = /dialog|cookie|consent|gdpr|modal|popup|overlay/i;

function isBanner(element: Element): boolean {
  const names = [element.id, element.classList.value, element.getAttribute('role')].join(' ');
  return BANNER_NAME_PATTERN.test(names) && getComputedStyle(element).position === 'fixed';
}

/** Without its script a cookie banner could never be closed, so any of its buttons closes it. */
export function dismissBanner(event: MouseEvent): void {
  const button = getEventElement(event).closest('button, [role="button"]');
  listAncestors(button).findLast(isBanner)?.remove();
}
