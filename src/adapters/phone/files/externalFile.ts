import { z } from 'zod';
import type { ExternalFile } from '../../../ports/fileExchange';
import { convertToNativePath, deleteIfExists, isFileUri } from './nativePaths';

const nativeFileSchema = z.object({
  uri: z.string(),
  name: z.string().min(1).catch('Document'),
  // Some content providers report -1 for an unknown size.
  size: z.number().min(0).nullable().catch(null),
});

/** On iOS the URI names a copy that the system made for the app. On Android it names the original. */
async function deleteSystemCopy(uri: string): Promise<void> {
  if (!isFileUri(uri)) return;
  await deleteIfExists(convertToNativePath(uri)).catch((error: unknown) => {
    console.warn("Deleting the system's copy of an imported file failed", error);
  });
}

/** Converts a result of the picker or of the IncomingFiles module. */
export function parseExternalFile(nativeFile: unknown): ExternalFile {
  const { uri, name, size } = nativeFileSchema.parse(nativeFile);
  return { name, sizeBytes: size, handle: uri, release: () => deleteSystemCopy(uri) };
}
