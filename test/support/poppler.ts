import { execFileSync } from 'node:child_process';

/** Returns pdftoppm's PNG of a page's crop box, with its longer side `sizePx` long. */
export function renderWithPoppler(
  filePath: string,
  pageNumber: number,
  sizePx: number,
  password = '',
): Buffer {
  const pageOptions = ['-f', String(pageNumber), '-l', String(pageNumber)];
  const options = ['-q', '-png', '-cropbox', '-scale-to', String(sizePx), '-upw', password];
  return execFileSync('pdftoppm', [...options, ...pageOptions, filePath], { maxBuffer: 2 ** 28 });
}
