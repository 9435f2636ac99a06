import { z } from 'zod';
import { MAX_URL_LENGTH } from '../../../protocol/web/pageFetcher';

const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
/** Without a scheme, a single word is more likely a search than a host. */
const BARE_HOST_PATTERN = /^(localhost|[^\s/:]+\.[^\s/:]+|[^\s/]+:\d+)([/?#]|$)/i;
/** Devices on a local network rarely have a certificate. */
const LOCAL_HOST_PATTERN = /^([^.]+|[\d.]+|.*\.(local|localhost))$/;

const NOT_AN_ADDRESS_MESSAGE = 'Enter a web address, such as example.com/recipe.';

function addScheme(address: string): string {
  const { hostname } = new URL(`https://${address}`);
  return `${LOCAL_HOST_PATTERN.test(hostname) ? 'http' : 'https'}://${address}`;
}

function parseAddress(text: string): string | null {
  const hasScheme = HTTP_SCHEME_PATTERN.test(text);
  if (!hasScheme && !BARE_HOST_PATTERN.test(text)) return null;
  try {
    const url = new URL(hasScheme ? text : addScheme(text));
    // A password in an address would be stored, backed up and displayed.
    return url.username || url.password ? null : url.href;
  } catch {
    return null;
  }
}

/** Converts what the user typed or pasted to an http or https URL. */
export const webAddressSchema = z
  .string()
  .trim()
  .transform(parseAddress)
  .pipe(z.string(NOT_AN_ADDRESS_MESSAGE).max(MAX_URL_LENGTH, 'This address is too long.'));

function decodeUrl(url: string): string {
  try {
    return decodeURI(url);
  } catch {
    // The escapes are not UTF-8.
    return url;
  }
}

/** Returns `url` without a fragment that only names an anchor in it. `#/` and `#!` are routes. */
export function getPageUrl(url: string): string {
  return url.replace(/#(?![/!]).*/, '');
}

/** Formats `url` for display: "example.com/recipe". */
export function formatAddress(url: string): string {
  return decodeUrl(getPageUrl(url)).replace(/^https?:\/\/(www\.)?|\/$/g, '');
}

/** Ignores the differences that sites redirect between: the scheme, "www." and a final slash. */
export function isSamePage(firstUrl: string, secondUrl: string): boolean {
  return formatAddress(firstUrl) === formatAddress(secondUrl);
}
