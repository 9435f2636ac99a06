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

/** Returns the value that replaces the book's own in a declaration of the property `name`. */
export function adaptValue(name: string, value: string): string {
  // A frame in scrolled flow is as tall as its chapter, so viewport units must not refer to it.
  const adaptedValue = value.includes('"')
    ? value
    : value.replace(VIEWPORT_LENGTH_PATTERN, 'calc($1 * var(--book-$2))');
  switch (name) {
    case 'font-size':
    case 'line-height':
      return convertToRem(adaptedValue);
    case 'break-before':
    case 'break-after':
      return PAGE_BREAK_PATTERN.test(value) ? 'column' : value;
    // A scrolling box cannot be divided between screens, and nothing could scroll it.
    case 'overflow-x':
    case 'overflow-y':
      return value === 'auto' || value === 'scroll' ? 'visible' : value;
    case 'position':
      return value === 'fixed' ? 'static' : value;
    case 'text-align':
      return value === 'justify' ? 'var(--book-justification)' : value;
    default:
      return adaptedValue;
  }
}

function adaptStyle(style: CSSStyleDeclaration): void {
  for (const name of Array.from(style)) {
    const value = style.getPropertyValue(name);
    const adaptedValue = adaptValue(name, value);
    if (adaptedValue !== value)
      style.setProperty(name, adaptedValue, style.getPropertyPriority(name));
    // Paragraphs are justified unless they inherit an alignment that the book has chosen.
    if (name === 'text-align') style.setProperty('--book-text-align', adaptedValue);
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
