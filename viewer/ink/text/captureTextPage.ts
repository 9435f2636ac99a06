import type { TextPage, TextStyle } from '../../../ink/textPage';
import type { Point, Rect } from '../../../protocol/geometry';
import { findFragments, type Fragment } from './findFragments';
import { getNodePath } from './landmarks';
import { encodePicture } from './pictures';
import { measureScreen, type TextScreen } from './TextScreen';

const LANDMARK_COUNT = 24;

function getRelativeRect({ x, y, width, height }: Rect, origin: Point): Rect {
  const roundLength = (length: number) => Math.round(length * 10) / 10;
  return {
    x: roundLength(x - origin.x),
    y: roundLength(y - origin.y),
    width: roundLength(width),
    height: roundLength(height),
  };
}

function readTextStyle(style: CSSStyleDeclaration): TextStyle {
  const variant = style.fontVariantCaps === 'normal' ? 'normal' : 'small-caps';
  const lineDirection = style.direction === 'rtl' ? 'rtl' : 'ltr';
  return {
    font: [style.fontStyle, variant, style.fontWeight, style.fontSize, style.fontFamily].join(' '),
    color: style.color,
    direction: style.writingMode.startsWith('vertical') ? 'vertical' : lineDirection,
  };
}

function groupWordsByStyle(fragments: Fragment[]): TextPage['runs'] {
  const runs = new Map<string, TextPage['runs'][number]>();
  for (const { text, rect, element } of fragments) {
    if (text === null) continue;
    const computedStyle = getComputedStyle(element);
    const style = readTextStyle(computedStyle);
    const key = JSON.stringify(style);
    const run = runs.get(key) ?? { ...style, words: [] };
    runs.set(key, run);
    const isUppercase = computedStyle.textTransform === 'uppercase';
    run.words.push({ ...rect, text: isUppercase ? text.toUpperCase() : text });
  }
  return [...runs.values()];
}

/** Leaves out a picture that cannot be decoded, which the Reader does not show either. */
async function encodePictures(fragments: Fragment[]): Promise<TextPage['pictures']> {
  const results = await Promise.allSettled(
    fragments
      .filter(({ text }) => text === null)
      .map(async ({ element, rect }) => ({ ...rect, dataUri: await encodePicture(element, rect) })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** Resolves to `null` if the screen has no word or picture to anchor ink to. */
export async function captureTextPage(screen: TextScreen): Promise<TextPage | null> {
  const [section] = screen.sections;
  const { pageRect, textRect } = measureScreen(screen);
  const fragments = findFragments(section.document.body, textRect).map((fragment) => ({
    ...fragment,
    rect: getRelativeRect(fragment.rect, pageRect),
  }));
  if (fragments.length === 0) return null;

  const stride = Math.ceil(fragments.length / LANDMARK_COUNT);
  const landmarks = fragments
    .filter((_, index) => index % stride === 0 || index === fragments.length - 1)
    .map(({ node, element, text, ...landmark }) => ({ ...landmark, nodePath: getNodePath(node) }));
  return {
    layout: {
      sectionIndex: section.index,
      isFixedLayout: screen.isFixedLayout,
      width: pageRect.width,
      height: pageRect.height,
      landmarks,
    },
    runs: groupWordsByStyle(fragments),
    pictures: await encodePictures(fragments),
  };
}
