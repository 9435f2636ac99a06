import { resolvePath } from './bookPaths';

/** Resolves to `null` for a missing or damaged file. */
export type ReadResource = (path: string) => Promise<Blob | null>;

const EMPTY_RESOURCE_URL = 'data:,';
const SELF_CONTAINED_URL_PATTERN = /^\s*(#|data:)/i;

/** Object URLs for a group of a book's pictures and fonts that are released together. */
export class ResourceUrls {
  private readonly urlsByPath = new Map<string, Promise<string>>();

  constructor(private readonly readResource: ReadResource) {}

  /** A reference to anything outside the book becomes an empty resource. */
  resolveUrl(href: string, basePath: string): Promise<string> {
    if (SELF_CONTAINED_URL_PATTERN.test(href)) return Promise.resolve(href);
    const path = resolvePath(href, basePath);
    const url =
      this.urlsByPath.get(path) ??
      this.readResource(path).then((blob) =>
        blob ? URL.createObjectURL(blob) : EMPTY_RESOURCE_URL,
      );
    this.urlsByPath.set(path, url);
    return url;
  }

  revokeUrls(): void {
    for (const url of this.urlsByPath.values())
      void url.then((value) => URL.revokeObjectURL(value));
    this.urlsByPath.clear();
  }
}
