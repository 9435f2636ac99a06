/** Rewrites `<mfenced>` as a row of operators. Chromium would omit a formula's brackets. */
export function expandMathFences(content: Document): void {
  for (const fenced of content.querySelectorAll('mfenced')) {
    const createElement = (name: string) => content.createElementNS(fenced.namespaceURI, name);
    const createOperator = (textContent: string | undefined) =>
      textContent ? [Object.assign(createElement('mo'), { textContent })] : [];
    const separators = (fenced.getAttribute('separators') ?? ',').match(/\S/gu) ?? [];
    const items = Array.from(fenced.children).flatMap((child, index) =>
      index === 0 ? child : [...createOperator(separators[index - 1] ?? separators.at(-1)), child],
    );
    const row = createElement('mrow');
    row.append(
      ...createOperator(fenced.getAttribute('open') ?? '('),
      ...items,
      ...createOperator(fenced.getAttribute('close') ?? ')'),
    );
    fenced.replaceWith(row);
  }
}
