import type { FileHandle } from '../../../protocol/viewer/documents';
import type { FileStore, ProgressOptions } from '../../ports/FileStore';

declare global {
  // Implemented by every browser that has this file system, but missing from TypeScript's types.
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export function requireBlob(handle: FileHandle): Blob {
  if (typeof handle === 'string') throw new TypeError(`Expected a Blob, received URI "${handle}"`);
  return handle;
}

async function openDirectory(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function resolvePath(path: string) {
  const [directoryName = '', name = ''] = path.split('/');
  return { directory: await openDirectory(directoryName), name };
}

async function openFile(path: string, options?: FileSystemGetFileOptions) {
  const { directory, name } = await resolvePath(path);
  return directory.getFileHandle(name, options);
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Keeps files in the browser's origin private file system. */
export class OpfsFileStore implements FileStore {
  async copyFile(source: FileHandle, path: string, options: ProgressOptions = {}): Promise<void> {
    // Without persistence, the browser may evict the library when the disk runs low.
    void navigator.storage.persist();
    const blob = requireBlob(source);
    let copiedBytes = 0;
    const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        copiedBytes += chunk.length;
        options.onProgress?.(copiedBytes / blob.size);
        controller.enqueue(chunk);
      },
    });
    const writable = await (await openFile(path, { create: true })).createWritable();
    await blob.stream().pipeThrough(progressCounter).pipeTo(writable, { signal: options.signal });
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    return this.copyFile(new Blob([bytes.slice()]), path);
  }

  async appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    const file = await openFile(path, { create: true });
    const position = (await file.getFile()).size;
    const writable = await file.createWritable({ keepExistingData: true });
    await writable.write({ type: 'write', position, data: bytes.slice() });
    await writable.close();
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const { directory, name } = await resolvePath(targetPath);
    await (await openFile(sourcePath)).move(directory, name);
  }

  async deleteFile(path: string): Promise<void> {
    const { directory, name } = await resolvePath(path);
    await directory.removeEntry(name).catch(ignoreNotFound);
  }

  async listFiles(directory: string): Promise<string[]> {
    const paths: string[] = [];
    for await (const name of (await openDirectory(directory)).keys()) {
      paths.push(`${directory}/${name}`);
    }
    return paths;
  }

  getFileSize(path: string): Promise<number | null> {
    return this.getFileHandle(path).then((file) => file.size, ignoreNotFound);
  }

  async readFile(path: string, maxByteCount?: number): Promise<Uint8Array> {
    const file = await this.getFileHandle(path);
    return new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer());
  }

  async hashFile(path: string): Promise<string> {
    // Web Crypto cannot hash a stream, and would hold the whole file in memory.
    const { createSHA256 } = await import('hash-wasm');
    const hasher = await createSHA256();
    const sink = new WritableStream<Uint8Array>({ write: (chunk) => void hasher.update(chunk) });
    await (await this.getFileHandle(path)).stream().pipeTo(sink);
    return hasher.digest('hex');
  }

  async getFileHandle(path: string): Promise<File> {
    return (await openFile(path)).getFile();
  }
}
