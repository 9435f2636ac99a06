import type { OutlineEntry } from '../../../protocol/viewer/documents';
import { formatAnchor } from '../book/anchors';
import { findSectionIndex, type Book } from '../book/Book';
import { parseContent } from './parseContent';
import { sanitizeContent } from './sanitizeContent';
import { SectionText } from './SectionText';

/** Parses only the sections that an entry points into the middle of. */
export async function readOutline(book: Book): Promise<OutlineEntry[]> {
  const outline: OutlineEntry[] = [];
  let parsed: { path: string; text: SectionText } | undefined;
  for (const { title, depth, path, fragment } of book.contents) {
    const sectionIndex = findSectionIndex(book, path);
    const section = book.sections[sectionIndex];
    if (!section) continue;
    if (fragment && parsed?.path !== path) {
      const content = await parseContent(book, section);
      sanitizeContent(content);
      parsed = { path, text: new SectionText(content.body) };
    }
    const text = fragment ? parsed?.text : undefined;
    const position = { sectionIndex, offset: text?.getFragmentOffset(fragment) ?? 0 };
    const pageIndex = book.pages.getPageIndex(position, text?.length ?? 0);
    outline.push({ title, depth, pageIndex, anchor: formatAnchor(position) });
  }
  return outline;
}
