import type { Archive } from './Archive';
import { resolvePath } from './bookPaths';
import type { ResourceUrls } from './ResourceUrls';

const COMMENT_PATTERN = /\/\*[^]*?(?:\*\/|$)/g;
const IMPORT_PATTERN = /@import\s*(?:url\(\s*)?["']?([^"');]+)["']?\s*\)?([^;]*);?/gi;
/** Also matches `@namespace` rules, without a capture, because their URL is only a name. */
const URL_PATTERN = /@namespace[^;]*|url\(\s*(?:"([^"]*)"|'([^']*)'|([^()\s"']+))\s*\)/gi;

interface Stylesheet {
  css: string;
  media: string;
}

/** Points each `url()` in `css` at the book's own copy of the file. */
export async function replaceCssUrls(
  css: string,
  basePath: string,
  resources: ResourceUrls,
): Promise<string> {
  const replacements = await Promise.all(
    Array.from(css.matchAll(URL_PATTERN), async (match) => {
      const href = match[1] ?? match[2] ?? match[3];
      if (href === undefined) return match[0];
      const url = await resources.resolveUrl(href, basePath);
      return url === href ? match[0] : `url("${url}")`;
    }),
  );
  let matchIndex = 0;
  return css.replace(URL_PATTERN, () => replacements[matchIndex++] ?? '');
}

/** Loads a book's CSS. Its sections share the files and the fonts that they refer to. */
export class Stylesheets {
  private readonly cssByPath = new Map<string, Promise<string | null>>();

  constructor(
    private readonly archive: Pick<Archive, 'readText'>,
    readonly resources: ResourceUrls,
  ) {}

  /** `loadedPaths` ends import cycles, by loading each file once. */
  async loadFile(path: string, media: string, loadedPaths: Set<string>): Promise<Stylesheet[]> {
    if (loadedPaths.has(path)) return [];
    loadedPaths.add(path);
    const css = this.cssByPath.get(path) ?? this.archive.readText(path).catch(() => null);
    this.cssByPath.set(path, css);
    return this.expandImports({ css: (await css) ?? '', media }, path, loadedPaths);
  }

  /** Returns the imported stylesheets in cascade order, followed by the importing one. */
  async expandImports(
    { css, media }: Stylesheet,
    basePath: string,
    loadedPaths: Set<string>,
  ): Promise<Stylesheet[]> {
    const rules = css.replace(COMMENT_PATTERN, '');
    const imported: Stylesheet[] = [];
    for (const [, href = '', importMedia = ''] of rules.matchAll(IMPORT_PATTERN)) {
      const path = resolvePath(href, basePath);
      imported.push(...(await this.loadFile(path, importMedia.trim() || media, loadedPaths)));
    }
    const ownRules = rules.replace(IMPORT_PATTERN, '');
    return [...imported, { css: await replaceCssUrls(ownRules, basePath, this.resources), media }];
  }
}
