/** The part of foliate-js that `bookPackage.ts` uses. The package has no types. */
declare module 'foliate-js/epub.js' {
  export interface TocItem {
    label?: string | null;
    href: string | null;
    subitems: TocItem[] | null;
  }

  export interface ManifestItem {
    id: string;
    href: string;
    mediaType: string | null;
  }

  export class EPUB {
    constructor(loader: {
      loadText: (href: string) => Promise<string | null>;
      getSize: (href: string) => number;
    });
    init(): Promise<this>;

    readonly dir: string | null;
    readonly toc?: TocItem[] | null;
    readonly rendition: { layout?: string; viewport?: string };
    readonly metadata: {
      identifier?: string;
      /** A title with translations is a map from language to text, with the original first. */
      title?: string | Record<string, string>;
      language?: string | string[];
    };
    readonly resources: {
      opf: Document;
      manifest: ManifestItem[];
      spine: { idref: string; properties?: string[] }[];
      cover?: ManifestItem;
    };
  }
}
