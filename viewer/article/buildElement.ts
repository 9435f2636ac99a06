type Child = Node | string | null;

/** Strings become text nodes, so a site's text is never parsed as markup. `null` is left out. */
export function buildElement(
  tagName: string,
  className: string,
  ...children: Child[]
): HTMLElement {
  const element = document.createElement(tagName);
  if (className) element.className = className;
  element.append(...children.filter((child) => child !== null));
  return element;
}
