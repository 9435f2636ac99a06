/** Holds a link's target. Without `href`, a link can neither navigate its frame nor take the focus. */
export const LINK_ATTRIBUTE = 'data-book-href';

const ACTIVE_ELEMENT_SELECTOR = [
  'script, iframe, frame, embed, base, meta, source, track',
  // The CSP does not cover every kind of link: `preconnect` and `dns-prefetch` would reach a host.
  'link:not([rel~="stylesheet" i]), link[rel~="alternate" i]',
].join();

/** Replaces an `<object>` with its picture, or else with its fallback content. */
function replaceObject(object: Element): void {
  if (!object.getAttribute('type')?.startsWith('image/')) {
    object.replaceWith(...object.childNodes);
    return;
  }
  const image = object.ownerDocument.createElement('img');
  image.setAttribute('src', object.getAttribute('data') ?? '');
  object.replaceWith(image);
}

/**
 * Removes whatever could run, navigate or connect. Event handler attributes stay: the frame's
 * sandbox and the viewer's CSP each forbid them.
 */
export function sanitizeContent(content: Document): void {
  const selectElements = (selector: string) => content.querySelectorAll(selector);
  for (const element of selectElements(ACTIVE_ELEMENT_SELECTOR)) element.remove();
  for (const object of selectElements('object')) replaceObject(object);
  // These names would shadow the properties of the frame's `document`.
  for (const element of selectElements('img[name], form[name]')) element.removeAttribute('name');
  // A frame receives no input, so nothing in it could be played or expanded.
  for (const media of selectElements('audio, video')) media.removeAttribute('controls');
  for (const details of selectElements('details')) details.setAttribute('open', '');

  for (const link of selectElements('a[*|href], area[href]')) {
    for (const attribute of Array.from(link.attributes)) {
      if (attribute.localName !== 'href') continue;
      link.setAttribute(LINK_ATTRIBUTE, attribute.value.trim());
      link.removeAttributeNode(attribute);
    }
  }
}
