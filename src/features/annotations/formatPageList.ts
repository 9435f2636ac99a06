import { formatCount } from '../../core/formatting';

/** Names the pages of some annotations: "page 3", or "2 pages". */
export function formatPageList(annotations: readonly { page: number }[]): string {
  const [first, second] = annotations;
  return first && !second ? `page ${first.page + 1}` : formatCount(annotations.length, 'page');
}
