import type { Book } from '../book/Book';
import type { BookFile } from '../book/bookPackage';

const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';
const MAX_NESTING_DEPTH = 200;
const DAMAGED_SECTION_HTML = `<html lang="en"><p style="margin-top: 4em; text-align: center">
  This part of the book is damaged and cannot be shown. Turn the page to continue.`;
/** In HTML, `<title/>` would stay open and swallow the rest of the chapter. */
const SELF_CLOSING_TAG_PATTERN = /<(?!br\b)([a-z][\w:-]*)(\s[^<>]*)?\/>/gi;

function parseHtml(html: string): Document {
  return new DOMParser().parseFromString(html, 'text/html');
}

function wrapElement(element: Element): Document {
  const content = parseHtml('<body style="margin: 0; text-align: center">');
  content.body.append(element);
  return content;
}

/** An SVG file links to its stylesheets with processing instructions. */
function wrapSvg(svg: Document): Document {
  const content = wrapElement(svg.documentElement);
  for (const node of svg.childNodes) {
    if (node instanceof ProcessingInstruction && node.target === 'xml-stylesheet')
      content.head.append(...parseHtml(`<link rel="stylesheet" ${node.data}>`).head.children);
  }
  return content;
}

function wrapImage(path: string): Document {
  const image = parseHtml('').createElement('img');
  image.setAttribute('src', `/${encodeURI(path)}`);
  return wrapElement(image);
}

function parseMarkup(markup: string): Document {
  const xml = new DOMParser().parseFromString(markup, 'application/xhtml+xml');
  if (!xml.querySelector('parsererror')) {
    if (xml.documentElement.localName === 'svg') return wrapSvg(xml);
    if (xml.querySelector('html:root > body')?.namespaceURI === XHTML_NAMESPACE) return xml;
  }
  // Many published chapters are not well-formed XML.
  return parseHtml(markup.replace(SELF_CLOSING_TAG_PATTERN, '<$1$2></$1>'));
}

/**
 * Parses a file into an inert document with a `<body>`. A file that cannot be read becomes a notice,
 * so that the rest of the book stays reachable.
 */
export async function parseContent(book: Book, { path, mediaType }: BookFile): Promise<Document> {
  if (/^image\/(?!svg)/.test(mediaType)) return wrapImage(path);
  const markup = await book.archive.readText(path).catch(() => null);
  const content = markup === null ? null : parseMarkup(markup);
  // The layout of a far deeper tree overflows the browser's stack.
  const isTooDeep = content?.querySelector(`${'* > '.repeat(MAX_NESTING_DEPTH)}*`);
  return content && !isTooDeep ? content : parseHtml(DAMAGED_SECTION_HTML);
}
