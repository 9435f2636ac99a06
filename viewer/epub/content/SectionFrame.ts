import type { Book } from '../book/Book';
import { ResourceUrls } from '../book/ResourceUrls';
import { embedResources } from './embedResources';
import { expandMathFences } from './expandMathFences';
import { parseContent } from './parseContent';
import { sanitizeContent } from './sanitizeContent';
import { SectionText } from './SectionText';

/** A section that is loaded, with its pictures and fonts, but not yet laid out. */
export interface SectionFrame {
  book: Book;
  sectionIndex: number;
  path: string;
  iframe: HTMLIFrameElement;
  document: Document;
  text: SectionText;
  /** The viewer's own rules. They hide the content until they are replaced. */
  viewerStyle: HTMLStyleElement;
  /** An empty element whose inline size extends the range that the document can scroll. */
  spacer: HTMLElement;
  /** The content of the section's viewport `<meta>`. */
  viewport: string;
  resources: ResourceUrls;
}

/**
 * Moves `content` into the frame, and waits for its pictures and fonts. An `about:blank` frame
 * shares the viewer's origin and CSP in every browser, also on file://.
 */
async function fillFrame(iframe: HTMLIFrameElement, content: Document): Promise<Document> {
  const frameDocument = iframe.contentDocument;
  if (!frameDocument) throw new Error('iframe.contentDocument is null');
  frameDocument.open();
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- Only the parser can end quirks mode.
  frameDocument.write('<!doctype html><body>');
  frameDocument.documentElement.replaceWith(content.documentElement);
  await new Promise((resolve) => {
    iframe.addEventListener('load', resolve, { once: true });
    frameDocument.close();
  });
  await Promise.allSettled(Array.from(frameDocument.fonts, (font) => font.load()));
  return frameDocument;
}

/** `parent` must stay in the page, because an iframe that is moved loses its document. */
export async function loadSectionFrame(
  book: Book,
  sectionIndex: number,
  parent: HTMLElement,
): Promise<SectionFrame> {
  const section = book.sections[sectionIndex];
  if (!section) throw new RangeError(`No section at sectionIndex ${sectionIndex}`);
  const { path } = section;
  const content = await parseContent(book, section);
  const viewport = content.querySelector('meta[name="viewport"]')?.getAttribute('content') ?? '';
  sanitizeContent(content);
  expandMathFences(content);
  const text = new SectionText(content.body);
  const resources = new ResourceUrls(book.readResource);
  await embedResources(content, path, book, resources);

  const viewerStyle = content.createElement('style');
  viewerStyle.textContent = 'html { display: none !important }';
  const spacer = content.createElement('div');
  spacer.style.cssText = 'all: unset; position: absolute; inset: 0; block-size: 1px';
  content.documentElement.append(viewerStyle, spacer);
  // Hyphenation and the choice of CJK glyphs depend on the language.
  content.documentElement.lang ||= book.language;

  const iframe = document.createElement('iframe');
  iframe.className = 'book-frame';
  iframe.title = `${book.title ?? 'Book'}, part ${sectionIndex + 1}`;
  iframe.tabIndex = -1;
  iframe.sandbox.add('allow-same-origin');
  parent.prepend(iframe);
  const frameDocument = await fillFrame(iframe, content);
  return {
    book,
    sectionIndex,
    path,
    iframe,
    document: frameDocument,
    text,
    viewerStyle,
    spacer,
    viewport,
    resources,
  };
}
