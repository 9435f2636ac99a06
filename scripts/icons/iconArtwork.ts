import sharp from 'sharp';

/** A filled path on Android's adaptive icon canvas, of which launchers show the middle two thirds. */
export interface IconShape {
  color: string;
  pathData: string;
}

export const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const BLUE = '#1E4E7A';

export const BACKGROUND: IconShape[] = [{ color: BLUE, pathData: 'M0,0H108V108H0Z' }];

/** A sheet whose corner is being turned. */
export const PAGE: IconShape[] = [
  {
    color: '#F7F2E8',
    pathData: 'M35,29H73Q74.5,29 74.5,30.5V67L62.5,79H35Q33.5,79 33.5,77.5V30.5Q33.5,29 35,29Z',
  },
  { color: '#96BEE6', pathData: 'M74.5,67L62.5,79Q64.6,74 63.6,68.1Q69.5,69.1 74.5,67Z' },
];

/** Two beamed notes and a slur that form a winking face: beam and stems, open eye, wink, smile. */
export const FACE: IconShape[] = [
  'M47.4,38L66,35.4V54H64.4V39.6L49,41.8V54H47.4Z',
  'M48.8,52.9C49.6,54.8 48.2,57.1 45.8,58.1C43.4,59.1 40.8,58.4 40,56.5C39.2,54.6 40.6,52.3 43,51.3C45.4,50.3 48,51 48.8,52.9Z',
  'M66,54Q65.9,55.9 64.1,55.1Q60.4,53.2 57.4,56.3Q56.6,57 55.9,56.4Q55.3,55.8 55.9,55Q59.8,50.2 66,53Z',
  'M41.5,63.6Q51.5,71 61.5,62.4Q52,76.4 41.5,63.6Z',
].map((pathData) => ({ color: BLUE, pathData }));

/** `rounded` has its own corners. `square` and `maskable` are for systems that apply a mask. */
type IconVariant = 'rounded' | 'square' | 'maskable';

export function createIconSvg(variant: IconVariant): string {
  // A maskable web icon may be cropped to the circle that spans 80% of it.
  const size = variant === 'maskable' ? VISIBLE_SIZE / 0.8 : VISIBLE_SIZE;
  const inset = (CANVAS_SIZE - size) / 2;
  const cornerRadius = variant === 'rounded' ? 14 : 0;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${inset} ${inset} ${size} ${size}">`,
    `<rect x="${inset}" y="${inset}" width="${size}" height="${size}" rx="${cornerRadius}" fill="${BLUE}"/>`,
    ...[...PAGE, ...FACE].map(({ color, pathData }) => `<path fill="${color}" d="${pathData}"/>`),
    '</svg>',
  ].join('');
}

export function renderIconPng(variant: IconVariant, sizePx: number): Promise<Buffer> {
  const image = sharp(Buffer.from(createIconSvg(variant))).resize(sizePx);
  // The App Store rejects an icon with an alpha channel.
  return (variant === 'rounded' ? image : image.removeAlpha()).png().toBuffer();
}
