import type { IncomingMessage } from 'node:http';
import { PassThrough, type Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MIMEType } from 'node:util';
import { createBrotliDecompress, createGunzip } from 'node:zlib';
import { decodeBuffer } from 'encoding-sniffer';
import type { FetchedPage } from '../../protocol/web/pageFetcher';
import { PageFetchError } from './PageFetchError';

const FORMATS = new Map<string, FetchedPage['format']>([
  ['text/html', 'html'],
  ['application/xhtml+xml', 'html'],
  ['text/plain', 'plainText'],
]);

const DECOMPRESSORS = new Map<string, () => Transform>([
  ['br', createBrotliDecompress],
  ['gzip', createGunzip],
]);

export const ACCEPT_HEADERS = {
  accept: 'text/html, application/xhtml+xml, text/plain;q=0.8, */*;q=0.1',
  'accept-encoding': [...DECOMPRESSORS.keys()].join(', '),
};

/** `maxSizeBytes` limits the decompressed size, so that a compression bomb stops early. */
function readBytes(response: IncomingMessage, maxSizeBytes: number): Promise<Buffer> {
  const contentEncoding = response.headers['content-encoding']?.toLowerCase() ?? '';
  const decompressor = DECOMPRESSORS.get(contentEncoding)?.() ?? new PassThrough();
  return pipeline(response, decompressor, async (source: AsyncIterable<Buffer>) => {
    const chunks: Buffer[] = [];
    let sizeBytes = 0;
    for await (const chunk of source) {
      sizeBytes += chunk.length;
      chunks.push(chunk);
      if (sizeBytes <= maxSizeBytes) continue;
      decompressor.destroy(
        new PageFetchError('pageTooLarge', `The page exceeds ${maxSizeBytes} bytes`),
      );
    }
    return Buffer.concat(chunks);
  });
}

export async function readResponseBody(
  response: IncomingMessage,
  maxSizeBytes: number,
): Promise<Omit<FetchedPage, 'url'>> {
  const mediaType = new MIMEType(response.headers['content-type'] ?? 'text/html');
  const format = FORMATS.get(mediaType.essence);
  if (!format) {
    throw new PageFetchError('unsupportedContent', `${mediaType.essence} is not a webpage`);
  }
  const content = decodeBuffer(await readBytes(response, maxSizeBytes), {
    transportLayerEncodingLabel: mediaType.params.get('charset') ?? undefined,
    defaultEncoding: 'utf-8',
    // Browsers also honor a <meta charset> that comes after the standard's first 1024 bytes.
    maxBytes: 64 * 1024,
  });
  return { format, content };
}
