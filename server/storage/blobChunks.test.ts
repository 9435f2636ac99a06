import { Readable } from 'node:stream';
import { MAX_FILE_SIZE_BYTES } from '../../protocol/api/files';
import { MIB } from '../../protocol/units';
import { writeChunks } from './blobChunks';

const discardingSql = { queryRows: () => Promise.resolve([]) };
const largestFile = Array<Buffer>(MAX_FILE_SIZE_BYTES / MIB).fill(Buffer.alloc(MIB));

it('accepts a stream of exactly the size limit', async () => {
  const blob = await writeChunks(discardingSql, 'id', Readable.from(largestFile));
  expect(blob.sizeBytes).toBe(MAX_FILE_SIZE_BYTES);
});

it('refuses a stream that is one byte longer', async () => {
  const content = Readable.from([...largestFile, Buffer.alloc(1)]);
  await expect(writeChunks(discardingSql, 'id', content)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});
