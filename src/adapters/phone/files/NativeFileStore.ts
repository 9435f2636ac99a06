import * as fs from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileHandle } from '../../../../protocol/viewer/documents';
import type { FileStore, ProgressOptions } from '../../../ports/FileStore';
import { convertToFileUri, convertToNativePath, deleteIfExists, STORAGE_ROOT } from './nativePaths';

function resolvePath(path: string): string {
  return `${STORAGE_ROOT}/${path}`;
}

function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(resolvePath(path.slice(0, path.lastIndexOf('/'))));
}

/** iOS refuses to copy or move onto an existing file. */
async function prepareTarget(path: string): Promise<void> {
  await createParentDirectory(path);
  await deleteIfExists(resolvePath(path));
}

/** React Native's AbortSignal has no `throwIfAborted`. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted)
    throw Object.assign(new Error('The copy was aborted'), { name: 'AbortError' });
}

/** Keeps files in the app's private directory. */
export class NativeFileStore implements FileStore {
  /** The native copy reports no progress and cannot be interrupted. */
  async copyFile(source: FileHandle, path: string, options: ProgressOptions = {}): Promise<void> {
    throwIfAborted(options.signal);
    await prepareTarget(path);
    await fs.copyFile(convertToNativePath(source), resolvePath(path));
    throwIfAborted(options.signal);
    options.onProgress?.(1);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await createParentDirectory(path);
    await fs.writeFile(resolvePath(path), fromByteArray(bytes), 'base64');
  }

  async appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    await createParentDirectory(path);
    await fs.appendFile(resolvePath(path), fromByteArray(bytes), 'base64');
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    // Rejects for a missing source before the target is deleted.
    await fs.stat(resolvePath(sourcePath));
    await prepareTarget(targetPath);
    await fs.moveFile(resolvePath(sourcePath), resolvePath(targetPath));
  }

  deleteFile(path: string): Promise<void> {
    return deleteIfExists(resolvePath(path));
  }

  async listFiles(directory: string): Promise<string[]> {
    if (!(await fs.exists(resolvePath(directory)))) return [];
    return (await fs.readdir(resolvePath(directory))).map((name) => `${directory}/${name}`);
  }

  async getFileSize(path: string): Promise<number | null> {
    if (!(await fs.exists(resolvePath(path)))) return null;
    return (await fs.stat(resolvePath(path))).size;
  }

  async readFile(path: string, maxByteCount = Infinity): Promise<Uint8Array> {
    const length = Math.min(maxByteCount, (await fs.stat(resolvePath(path))).size);
    // Android's `read` throws on an empty file, and iOS's reads the whole file for a length of 0.
    if (length === 0) return new Uint8Array();
    return toByteArray(await fs.read(resolvePath(path), length, 0, 'base64'));
  }

  hashFile(path: string): Promise<string> {
    return fs.hash(resolvePath(path), 'sha256');
  }

  async getFileHandle(path: string): Promise<string> {
    // Rejects for a missing file.
    await fs.stat(resolvePath(path));
    return convertToFileUri(resolvePath(path));
  }
}
