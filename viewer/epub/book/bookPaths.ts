/** Only a base for the URL parser. Nothing is ever requested from it. */
const ARCHIVE_ORIGIN = 'https://archive.invalid';

export interface BookReference {
  /** The name of an entry of the archive. */
  path: string;
  fragment: string;
}

/** Leaves a `%` that starts no valid escape, because books name files such as `100%.png`. */
function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** Returns `null` if `href` is invalid or points outside the book. */
export function resolveReference(href: string, basePath = ''): BookReference | null {
  const encodedBasePath = basePath.split('/').map(encodeURIComponent).join('/');
  try {
    const url = new URL(href, `${ARCHIVE_ORIGIN}/${encodedBasePath}`);
    if (url.origin !== ARCHIVE_ORIGIN) return null;
    return {
      path: decodePercentEscapes(url.pathname.slice(1)).normalize(),
      fragment: decodePercentEscapes(url.hash.slice(1)),
    };
  } catch {
    return null;
  }
}

/** Returns an empty string, which names no entry, if `href` points outside the book. */
export function resolvePath(href: string, basePath = ''): string {
  return resolveReference(href, basePath)?.path ?? '';
}
