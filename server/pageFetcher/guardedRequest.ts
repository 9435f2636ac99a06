import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { useAgent } from 'request-filtering-agent';
import { PageFetchError } from './PageFetchError';

export interface AddressPolicy {
  /** Lowercase `host` or `host:port` entries that may resolve to addresses that are not public. */
  allowedHosts: readonly string[];
  /** The DNS resolver. Defaults to the system's. */
  lookup?: LookupFunction;
}

/** Parses the comma-separated value of `PAGE_FETCHER_ALLOWED_HOSTS`. */
export function parseAllowedHosts(setting = ''): string[] {
  return setting
    .split(',')
    .map((host) => host.trim().toLowerCase())
    .filter(Boolean);
}

function isHostAllowed(url: URL, allowedHosts: readonly string[]): boolean {
  const port = url.port || (url.protocol === 'https:' ? '443' : '80');
  return allowedHosts.includes(url.hostname) || allowedHosts.includes(`${url.hostname}:${port}`);
}

/**
 * Sends one GET request without following redirects. The agent checks the very addresses that it
 * connects to, so a DNS answer cannot change between the check and the connection.
 */
export function sendGuardedRequest(
  url: URL,
  { allowedHosts, lookup }: AddressPolicy,
  options: Pick<RequestOptions, 'headers' | 'signal'>,
): Promise<IncomingMessage> {
  const agent = useAgent(url.href, {
    // `filter` replaces the built-in checks, whose errors cannot be told from network errors.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(_address, { range }) {
      if (range === 'unicast' || isHostAllowed(url, allowedHosts)) return true;
      throw new PageFetchError('addressRefused', `${url.hostname} is not a public address`);
    },
  });
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    client.get(url, { ...options, agent, lookup }, resolve).on('error', reject);
  });
}
