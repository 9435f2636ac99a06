import { z } from 'zod';

/** The route takes a POST, which keeps the addresses that people read out of access logs. */
export const PAGE_FETCHER_PATH = '/pages';

export const MAX_URL_LENGTH = 4096;
export const MAX_PAGE_SIZE_MIB = 10;

export const httpUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^https?:\/\//i);

export const pageRequestSchema = z.object({ url: httpUrlSchema });

export const fetchedPageSchema = z.object({
  /** The address after redirects. */
  url: httpUrlSchema,
  format: z.enum(['html', 'plainText']),
  /** Decoded, but not sanitized. */
  content: z.string(),
});
export type FetchedPage = z.infer<typeof fetchedPageSchema>;

export const pageFetchFailureSchema = z.object({
  code: z.enum([
    'invalidAddress',
    /** The address is not public, and the operator has not listed its host. */
    'addressRefused',
    'siteUnreachable',
    'siteError',
    'siteTimeout',
    'tooManyRedirects',
    'pageTooLarge',
    'unsupportedContent',
  ]),
  /** The site's HTTP status, with `siteError`. */
  siteStatus: z.int().optional(),
});
export type PageFetchFailure = z.infer<typeof pageFetchFailureSchema>;
