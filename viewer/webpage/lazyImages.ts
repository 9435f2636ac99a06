/** Gives each picture the address that a lazy-loading script would have set on scrolling to it. */
export function resolveLazyImages(page: Document): void {
  for (const image of page.querySelectorAll('img, picture > source')) {
    for (const name of ['src', 'srcset']) {
      const value = image.getAttribute(`data-${name}`) ?? image.getAttribute(`data-lazy-${name}`);
      if (value) image.setAttribute(name, value);
    }
    // The convention of lazysizes, whose stylesheets hide a picture until this class changes.
    image.classList.replace('lazyload', 'lazyloaded');
  }
}
