import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createIconSvg, renderIconPng } from '../icons/iconArtwork';

export async function buildAssets(outputDirectory: string): Promise<void> {
  const iconDirectory = path.join(outputDirectory, 'icons');
  await mkdir(iconDirectory);
  const icons = {
    'icon.svg': createIconSvg('rounded'),
    'icon-192.png': await renderIconPng('rounded', 192),
    'icon-512.png': await renderIconPng('rounded', 512),
    'icon-maskable-512.png': await renderIconPng('maskable', 512),
    'apple-touch-icon.png': await renderIconPng('square', 180),
  };
  for (const [fileName, content] of Object.entries(icons)) {
    await writeFile(path.join(iconDirectory, fileName), content);
  }
}
