import { randomBytes } from 'node:crypto';
import { EXPORT_CHUNK_BYTES } from '../../../protocol/viewer/inkMessages';
import { exportPdf } from './exportPdf';

const FILE = randomBytes(2.5 * EXPORT_CHUNK_BYTES);

/** Exports through a bridge that cannot carry a file, as on phones. */
function startExport(appendToFile: (path: string, bytes: Uint8Array) => Promise<void>) {
  const viewer = {
    sendCommand: jest
      .fn()
      .mockImplementation((name: string, { offset }: { offset: number }) =>
        name === 'exportPdf'
          ? { file: null, sizeBytes: FILE.length }
          : FILE.toString('base64', offset, offset + EXPORT_CHUNK_BYTES),
      ),
    postCommand: jest.fn(),
    subscribeToEvents: () => () => undefined,
  };
  const fileStore = { appendToFile, writeFile: jest.fn(), getFileHandle: jest.fn() };
  const options = { signal: new AbortController().signal, onProgress: () => undefined };
  return { viewer, result: exportPdf({ viewer, fileStore }, 'score', 'temporary/a.pdf', options) };
}

test('the chunks are written in order', async () => {
  const chunks: Uint8Array[] = [];
  await startExport((_path, bytes) => {
    chunks.push(bytes);
    return Promise.resolve();
  }).result;

  expect(Buffer.concat(chunks).equals(FILE)).toBe(true);
});

test("a failed write frees the viewer's copy", async () => {
  const { viewer, result } = startExport(() => Promise.reject(new Error('ENOSPC')));

  await expect(result).rejects.toThrow('ENOSPC');
  expect(viewer.postCommand).toHaveBeenCalledWith('discardExport', {});
});
