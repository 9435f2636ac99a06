export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function listTextNodes(root: Element): Text[] {
  const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes;
}

const LINE_SEPARATOR = '\u2028';

/** Returns the text of `element`, one entry for each block or line break. */
export function readTextLines(element: Element): string[] {
  const copy = element.cloneNode(true) as Element;
  for (const nonText of copy.querySelectorAll('script, style, noscript, svg')) nonText.remove();
  for (const cell of copy.querySelectorAll('td')) cell.after(' ');
  for (const block of copy.querySelectorAll('p, li, tr, br, h1, h2, h3, h4, h5, h6')) {
    block.before(LINE_SEPARATOR);
    block.after(LINE_SEPARATOR);
  }
  return copy.textContent.split(LINE_SEPARATOR).map(collapseWhitespace).filter(Boolean);
}
