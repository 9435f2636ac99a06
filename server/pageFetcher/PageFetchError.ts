import type { PageFetchFailure } from '../../protocol/web/pageFetcher';

export class PageFetchError extends Error {
  override readonly name = 'PageFetchError';
  readonly failure: PageFetchFailure;

  constructor(code: PageFetchFailure['code'], message: string, siteStatus?: number) {
    super(message);
    this.failure = { code, siteStatus };
  }
}
