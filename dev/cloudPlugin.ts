import type { Plugin } from 'vite';

export function createCloudPlugin(): Plugin {
  return { name: 'cloud' };
}
