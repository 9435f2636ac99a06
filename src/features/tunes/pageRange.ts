import { z } from 'zod';
import { documentTitleSchema } from '../../storage/schemas/document';
import type { Tune } from '../../storage/schemas/tuneList';

export function formatPageRange({ startPage, endPage }: Omit<Tune, 'title'>): string {
  return startPage === endPage ? `Page ${startPage + 1}` : `Pages ${startPage + 1}–${endPage + 1}`;
}

/** Returns the index of the last page before the next page that `isBoundary` accepts. */
export function findEndPage(
  startPage: number,
  pageCount: number,
  isBoundary: (pageIndex: number) => boolean,
): number {
  let endPage = startPage;
  while (endPage + 1 < pageCount && !isBoundary(endPage + 1)) endPage += 1;
  return endPage;
}

/** What an empty "Last page" field means. */
export type DefaultEndPage = 'firstPage' | 'documentEnd';

/** Parses the text fields of a tune or a set item. The user's page numbers count from 1. */
export function createPageRangeFormSchema(pageCount: number, defaultEndPage: DefaultEndPage) {
  const rangeMessage = `Enter a page from 1 to ${pageCount}.`;
  const isPageNumber = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount;
  return z
    .object({
      title: documentTitleSchema,
      firstPage: z.string().trim().refine(isPageNumber, rangeMessage),
      lastPage: z
        .string()
        .trim()
        .refine((text) => text === '' || isPageNumber(text), rangeMessage),
    })
    .refine(
      ({ firstPage, lastPage }) =>
        lastPage === '' || !isPageNumber(firstPage) || Number(lastPage) >= Number(firstPage),
      {
        path: ['lastPage'],
        error: 'The last page cannot come before the first.',
      },
    )
    .transform(({ title, firstPage, lastPage }): Tune => {
      const defaultLastPage = defaultEndPage === 'firstPage' ? firstPage : pageCount;
      return {
        title,
        startPage: Number(firstPage) - 1,
        endPage: Number(lastPage || defaultLastPage) - 1,
      };
    });
}
