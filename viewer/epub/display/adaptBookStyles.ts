const DEFAULT_FONT_SIZE_PX = 16;
const PX_PER_PT = 4 / 3;
const FONT_SIZE_KEYWORDS_REM = new Map([
  ['xx-small', 0.6],
  ['x-small', 0.75],
  ['small', 0.89],
  ['medium', 1],
  ['large', 1.2],
  ['x-large', 1.5],
  ['xx-large', 2],
]);
const VIEWPORT_LENGTH_PATTERN = /(-?\d{1,9}(?:\.\d{1,9})?)(vh|vw)\b/g;
const PAGE_BREAK_PATTERN = /^(always|page|left|right|recto|verso)$/;

function convertToRem(value: string): string {
  const [, amount, unit] = /^([\d.]+)(px|pt)$/.exec(value) ?? [];
  const sizeRem = amount
    ? (Number(amount) * (unit === 'pt' ? PX_PER_PT : 1)) / DEFAULT_FONT_SIZE_PX
    : FONT_SIZE_KEYWORDS_REM.get(value);
  return sizeRem === undefined ? value : `${sizeRem}rem`;
}

/** Returns the declaration to set in addition to, or instead of, the book's own. */
export function adaptDeclaration(name: string, value: string): [name: string, value: string] {
  // A frame in scrolled flow is as tall as its chapter, so viewport units must not refer to it.
  const adaptedValue = value.includes('"')
    ? value
    : value.replace(VIEWPORT_LENGTH_PATTERN, 'calc($1 * var(--book-$2))');
  switch (name) {
    case 'font-size':
    case 'line-height':
      return [name, convertToRem(adaptedValue)];
    case 'break-before':
    case 'break-after':
      return [name, PAGE_BREAK_PATTERN.test(value) ? 'column' : value];
    // A scrolling box cannot be divided between screens, and nothing could scroll it.
    case 'overflow-x':
    case 'overflow-y':
      return [name, value === 'auto' || value === 'scroll' ? 'visible' : value];
    case 'position':
      return [name, value === 'fixed' ? 'static' : value];
    // Paragraphs are justified unless they inherit an alignment that the book has chosen.
    case 'text-align':
      return ['--book-text-align', value];
    default:
      return [name, adaptedValue];
  }
}

function adaptStyle(style: CSSStyleDeclaration): void {
  for (const name of Array.from(style)) {
    const value = style.getPropertyValue(name);
    const [newName, newValue] = adaptDeclaration(name, value);
    if (newName !== name || newValue !== value)
      style.setProperty(newName, newValue, style.getPropertyPriority(name));
  }
}

function adaptRules(rules: CSSRuleList): void {
  for (const rule of rules) {
    // `instanceof` is false for a rule of another frame.
    const { style, cssRules, media } = rule as Partial<CSSStyleRule & CSSMediaRule>;
    // The reading theme sets the colours, and may differ from the system's scheme.
    if (media?.mediaText.includes('prefers-color-scheme: dark')) media.mediaText = 'not all';
    if (style) adaptStyle(style);
    if (cssRules) adaptRules(cssRules);
  }
}

/** Rewrites a book's CSS, once, so that it follows the font size and flows through columns. */
export function adaptBookStyles(frameDocument: Document): void {
  for (const sheet of frameDocument.styleSheets) adaptRules(sheet.cssRules);
  for (const element of frameDocument.querySelectorAll('[style]')) {
    const { style } = element as Partial<ElementCSSInlineStyle>;
    if (style) adaptStyle(style);
  }
}
