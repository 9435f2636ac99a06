import { execFileSync } from 'node:child_process';

/** Runs a Poppler tool on one page of a PDF, and returns its standard output. */
export function runPoppler(tool: string, filePath: string, pageNumber: number, ...args: string[]) {
  const pageRange = ['-f', String(pageNumber), '-l', String(pageNumber)];
  return execFileSync(tool, [...pageRange, filePath, ...args], {
    maxBuffer: 2 ** 28,
    stdio: 'pipe',
  });
}

/** Returns pdftoppm's PNG of a page's crop box, with its longer side `sizePx` long. */
export function renderWithPoppler(
  filePath: string,
  pageNumber: number,
  sizePx: number,
  ...args: string[]
): Buffer {
  const format = ['-png', '-cropbox', '-scale-to', String(sizePx)];
  return runPoppler('pdftoppm', filePath, pageNumber, ...format, ...args);
}
