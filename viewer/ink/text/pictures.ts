import type { Size } from '../../../protocol/geometry';
import { createCanvasContext, encodeCanvas } from '../../canvas';

const MAX_PICTURE_SCALE = 2;
const MAX_PICTURE_SIZE_PX = 2048;
/** A serialized SVG loses the chapter's stylesheets, so these properties are copied inline. */
const SVG_STYLE_PROPERTIES = ['fill', 'stroke', 'stroke-width', 'opacity', 'display', 'font'];

export async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

/** An SVG image can load nothing but data URIs. */
async function inlineImage(element: SVGImageElement): Promise<void> {
  const image = await loadImage(element.href.baseVal);
  const context = createCanvasContext(image);
  context.drawImage(image, 0, 0);
  element.setAttribute('href', context.canvas.toDataURL());
}

async function serializeSvg(svg: Element, { width, height }: Size): Promise<string> {
  const copy = svg.cloneNode(true) as SVGElement;
  const copiedElements = copy.querySelectorAll<SVGElement>('*');
  svg.querySelectorAll('*').forEach((element, index) => {
    const style = getComputedStyle(element);
    const parentStyle = getComputedStyle(element.parentElement ?? svg);
    for (const property of SVG_STYLE_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value !== parentStyle.getPropertyValue(property)) {
        copiedElements[index]?.style.setProperty(property, value);
      }
    }
  });
  copy.setAttribute('width', String(width));
  copy.setAttribute('height', String(height));
  await Promise.all([...copy.querySelectorAll('image')].map(inlineImage));
  return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
}

/** Returns a JPEG data URI of an `img` or `svg` element whose box has `size`. */
export async function encodePicture(element: Element, size: Size): Promise<string> {
  const image = await loadImage(
    element.localName === 'img'
      ? (element as HTMLImageElement).currentSrc
      : await serializeSvg(element, size),
  );
  const scale = Math.min(
    MAX_PICTURE_SCALE,
    MAX_PICTURE_SIZE_PX / Math.max(size.width, size.height),
  );
  const context = createCanvasContext({ width: size.width * scale, height: size.height * scale });
  const { width, height } = context.canvas;
  const fitScale = Math.min(width / image.width, height / image.height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.setTransform(fitScale, 0, 0, fitScale, width / 2, height / 2);
  context.drawImage(image, -image.width / 2, -image.height / 2, image.width, image.height);
  return encodeCanvas(context.canvas);
}
