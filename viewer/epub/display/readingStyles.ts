import type { PageTheme } from '../../../protocol/viewer/views';
import { LINK_ATTRIBUTE } from '../content/sanitizeContent';
import type { TextLayout } from './textLayout';

/** Justifying shorter lines opens wide gaps between their words. */
const MIN_JUSTIFIED_LINE_LENGTH_EM = 24;

export const THEME_COLORS: Record<PageTheme, { paper: string; ink: string; link: string }> = {
  light: { paper: '#fffdf8', ink: '#211c16', link: '#1e4e7a' },
  sepia: { paper: '#f2e4c8', ink: '#2b1d0e', link: '#1e4e7a' },
  dark: { paper: '#15120e', ink: '#e8e0d0', link: '#96bee6' },
};

export interface WritingSystem {
  writingMode: string;
  isVertical: boolean;
  /** Whether horizontal lines, and so the columns, run from right to left. */
  isRightToLeft: boolean;
}

export function readWritingSystem(body: Element): WritingSystem {
  const { writingMode, direction } = getComputedStyle(body);
  const isVertical = writingMode.startsWith('vertical');
  return { writingMode, isVertical, isRightToLeft: direction === 'rtl' && !isVertical };
}

const TYPOGRAPHY_RULES = `
  html {
    font-family: 'Iowan Old Style', Charter, Georgia, 'Noto Serif', serif;
    line-height: 1.5;
    -webkit-hyphens: auto;
    hyphens: auto;
    -webkit-hyphenate-limit-before: 3;
    -webkit-hyphenate-limit-after: 3;
    hyphenate-limit-chars: 6 3 3;
    overflow-wrap: break-word;
    orphans: 2;
    widows: 2;
    -webkit-text-size-adjust: none !important;
  }
  p:not([align], :is(center, table, [align]) p) {
    text-align: var(--book-text-align, var(--book-justification));
  }
  h1, h2, h3, h4, h5, h6 { line-height: 1.25; break-after: avoid; break-inside: avoid }
  h1, h2, h3, h4, h5, h6, pre, code { -webkit-hyphens: manual; hyphens: manual }
  sup, sub { line-height: 0 }
  html:is(:lang(ja), :lang(zh), :lang(ar), :lang(fa)) { line-height: 1.75 }
  pre { white-space: pre-wrap !important }
  div, p, section, aside, blockquote, figure, table { max-inline-size: 100% }
  [${LINK_ATTRIBUTE}] { text-decoration-line: underline; text-underline-offset: 0.15em }
  img, svg, video { max-inline-size: 100%; object-fit: contain; break-inside: avoid }`;

/** Centres a cover or a plate on the screen. */
const LONE_PICTURE_RULES = `
  body {
    display: flex;
    flex-direction: column;
    justify-content: center;
    width: calc(100 * var(--book-vw)) !important;
    height: calc(100 * var(--book-vh)) !important;
    text-align: center;
  }
  body * { margin-block: 0 !important }`;

function createThemeRules(theme: PageTheme): string {
  const { paper, ink, link } = THEME_COLORS[theme];
  const pageRules = `
    html { background: ${paper} !important; color: ${ink} !important; color-scheme: light !important }
    body { background: none !important; color: inherit !important }
    [${LINK_ATTRIBUTE}] { color: ${link} }`;
  if (theme === 'light') return pageRules;
  // Line art is often black on a transparent ground, and would vanish on dark paper.
  const pictureRules =
    theme === 'dark'
      ? `img, svg:not(:has(image)) { background-color: ${ink} !important; color: ${paper} }`
      : 'img { mix-blend-mode: multiply }';
  return `${pageRules} ${pictureRules}
    body :where(:not(img, svg, svg *)) {
      background-color: transparent !important;
      border-color: currentcolor !important;
      color: inherit !important;
    }
    [${LINK_ATTRIBUTE}] { color: ${link} !important }`;
}

function createLayoutRules(layout: TextLayout, writing: WritingSystem): string {
  const { isScrolled, fontSizePx, frameRect, columnSize, columnGapPx, lineLengthPx } = layout;
  const columnLengthPx = writing.isVertical ? columnSize.width : columnSize.height;
  const isJustified = lineLengthPx >= MIN_JUSTIFIED_LINE_LENGTH_EM * fontSizePx;
  return `
    html, body {
      box-sizing: border-box !important;
      position: static !important;
      min-width: 0 !important;
      min-height: 0 !important;
      max-width: none !important;
      max-height: none !important;
      margin: 0 !important;
      border: 0 !important;
      padding: 0 !important;
      writing-mode: ${writing.writingMode} !important;
      direction: ${writing.isRightToLeft ? 'rtl' : 'ltr'} !important;
    }
    html {
      --book-vw: ${columnSize.width / 100}px;
      --book-vh: ${columnSize.height / 100}px;
      --book-justification: ${isJustified ? 'justify' : 'start'};
      display: block !important;
      width: ${frameRect.width}px !important;
      height: ${isScrolled ? 'auto' : `${frameRect.height}px`} !important;
      padding-inline: ${columnGapPx / 2}px !important;
      columns: ${isScrolled ? 'auto' : `${lineLengthPx}px`} !important;
      column-gap: ${columnGapPx}px !important;
      column-fill: auto !important;
      overflow: hidden !important;
      scroll-behavior: auto !important;
      font-size: ${fontSizePx}px !important;
    }
    body { width: auto !important; height: auto !important; overflow: visible !important }
    img, svg, video { max-block-size: ${columnLengthPx - fontSizePx / 2}px !important }`;
}

/**
 * Returns the viewer's CSS for a reflowed section. In a cascade layer, its normal declarations are
 * defaults that any rule of the book overrides, and its important ones override the book.
 */
export function createReadingStyles(
  layout: TextLayout,
  writing: WritingSystem,
  theme: PageTheme,
  isLonePicture: boolean,
): string {
  return `@layer viewer {
    ${TYPOGRAPHY_RULES} ${createThemeRules(theme)} ${createLayoutRules(layout, writing)}
    ${isLonePicture ? LONE_PICTURE_RULES : ''}
  }`;
}
