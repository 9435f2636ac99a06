import { DocumentDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';
import type { FileHandle } from '../../../../protocol/viewer/documents';

const FILE_URI_PREFIX = 'file://';

/** Holds the app's files. On iOS it is also all that the viewer's WebView may read. */
export const STORAGE_ROOT = `${DocumentDirectoryPath}/library`;

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_URI_PREFIX);
}

export function convertToFileUri(absolutePath: string): string {
  return FILE_URI_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs accepts content URIs as they are, but does not percent-decode file URIs. */
export function convertToNativePath(handle: FileHandle): string {
  if (typeof handle !== 'string') throw new TypeError('Expected a URI, received a Blob');
  return isFileUri(handle) ? decodeURIComponent(handle.slice(FILE_URI_PREFIX.length)) : handle;
}

/** Deletes a file, or a directory with its content. */
export async function deleteIfExists(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    // Android's error for a missing file has no code of its own.
    if (await exists(absolutePath)) throw error;
  }
}
