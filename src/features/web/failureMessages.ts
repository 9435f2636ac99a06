import { MAX_PAGE_SIZE_MIB } from '../../../protocol/web/pageFetcher';
import type { PageFailure } from '../../ports/WebPageHost';

interface FailureMessage {
  title: string;
  description: string;
}

const FAILURE_MESSAGES: Record<Exclude<PageFailure['code'], 'siteError'>, FailureMessage> = {
  invalidAddress: {
    title: 'This address cannot be opened',
    description: 'Check it for typing mistakes. Only http and https addresses are supported.',
  },
  addressRefused: {
    title: 'This address is not public',
    description:
      'Your server fetches pages on a private network only from hosts that its operator has listed in PAGE_FETCHER_ALLOWED_HOSTS.',
  },
  siteUnreachable: {
    title: 'This site could not be reached',
    description: 'Check the address and your connection, then try again.',
  },
  siteTimeout: {
    title: 'This site took too long to answer',
    description: 'It may be busy. Try again in a moment.',
  },
  tooManyRedirects: {
    title: 'This site keeps redirecting',
    description: 'It may need cookies or a sign-in. Open it in your browser instead.',
  },
  pageTooLarge: {
    title: 'This page is too large',
    description: `A webpage can have at most ${MAX_PAGE_SIZE_MIB} MB, not counting its pictures.`,
  },
  unsupportedContent: {
    title: 'This address is a file, not a webpage',
    description: 'If it is a PDF or an ebook, download it and import it in the Library.',
  },
  pageEmpty: {
    title: 'This page shows nothing without its scripts',
    description:
      'Scripts do not run here. Read it in the phone app, or print it to a PDF and import that.',
  },
  pageCrashed: {
    title: 'This page stopped working',
    description: 'It may need more memory than this device has free.',
  },
  fetcherUnreachable: {
    title: 'Your server could not be reached',
    description: 'In a browser, webpages come through your server. Check that it is running.',
  },
  keyRefused: {
    title: 'Your server did not accept the library key',
    description: 'The key may have been replaced. Connect again with the current one.',
  },
  rateLimited: {
    title: 'Too many pages were requested',
    description: 'Wait a minute, then try again.',
  },
};

function describeSiteStatus(status: number): string {
  if (status === 404 || status === 410) return 'The page is not there. Check the address.';
  if (status >= 500) return 'The site has a problem of its own. Try again later.';
  return 'The site refused the request. It may need a sign-in.';
}

export function describeFailure({ code, siteStatus = 0 }: PageFailure): FailureMessage {
  if (code !== 'siteError') return FAILURE_MESSAGES[code];
  return {
    title: `The site answered with error ${siteStatus}`,
    description: describeSiteStatus(siteStatus),
  };
}
