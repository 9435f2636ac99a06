/** Elements that count as one character, because a screen never divides them. */
const ATOMIC_ELEMENT_NAMES = new Set(['img', 'svg', 'video', 'math']);

/** A text node or an atomic element. */
export interface TextRun {
  node: Text | Element;
  startOffset: number;
  endOffset: number;
}

/** `instanceof Text` is false for a node of another frame. */
export function isTextNode(node: Node): node is Text {
  return node.nodeType === Node.TEXT_NODE;
}

/**
 * Numbers the characters of a section in document order. Stored anchors hold these offsets, so a
 * change to the numbering moves every bookmark.
 */
export class SectionText {
  readonly runs: TextRun[] = [];
  private readonly offsetsByFragment = new Map<string, number>();

  constructor(body: Element) {
    this.addElement(body);
  }

  get length(): number {
    return this.runs.at(-1)?.endOffset ?? 0;
  }

  get isLonePicture(): boolean {
    return this.runs.length === 1 && this.runs.every(({ node }) => !isTextNode(node));
  }

  /** An unknown fragment leads to the start of the section. */
  getFragmentOffset(fragment: string): number {
    return this.offsetsByFragment.get(fragment) ?? 0;
  }

  private addRun(node: Text | Element, length: number): void {
    this.runs.push({ node, startOffset: this.length, endOffset: this.length + length });
  }

  private addElement(element: Element): void {
    for (const fragment of [element.getAttribute('id'), element.getAttribute('name')]) {
      if (fragment && !this.offsetsByFragment.has(fragment))
        this.offsetsByFragment.set(fragment, this.length);
    }
    if (ATOMIC_ELEMENT_NAMES.has(element.localName)) {
      this.addRun(element, 1);
      return;
    }
    for (let child = element.firstChild; child; child = child.nextSibling) {
      if (child.nodeType === Node.ELEMENT_NODE) this.addElement(child as Element);
      else if (isTextNode(child) && /\S/.test(child.data)) this.addRun(child, child.length);
    }
  }
}
