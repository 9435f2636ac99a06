import path from 'node:path';
import { createIconSvg, renderIconPng } from '../icons/iconArtwork';
import { writeOutput } from './assetFiles';

export async function buildIcons(outputDirectory: string): Promise<void> {
  const icons = {
    'icon.svg': createIconSvg('rounded'),
    'icon-192.png': await renderIconPng('rounded', 192),
    'icon-512.png': await renderIconPng('rounded', 512),
    'icon-maskable-512.png': await renderIconPng('maskable', 512),
    'apple-touch-icon.png': await renderIconPng('square', 180),
  };
  for (const [fileName, content] of Object.entries(icons)) {
    await writeOutput(path.join(outputDirectory, 'icons', fileName), content);
  }
}
