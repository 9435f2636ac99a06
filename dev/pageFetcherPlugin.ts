import type { Plugin } from 'vite';

export function createPageFetcherPlugin(): Plugin {
  return { name: 'pageFetcher' };
}
