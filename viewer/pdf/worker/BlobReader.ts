// A worker-only global, which the DOM types do not declare.
declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const BLOCK_SIZE_BYTES = 128 * 1024;
const MAX_CACHED_BLOCKS = 16;

export function readBlobSync(blob: Blob): Uint8Array {
  return new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob));
}

/** Reads ranges of a Blob. PDFium makes many small reads, and each real read is a slow IPC call. */
export class BlobReader {
  private readonly blocks = new Map<number, Uint8Array>();

  constructor(private readonly blob: Blob) {}

  readInto(target: Uint8Array, position: number): void {
    if (target.length >= BLOCK_SIZE_BYTES) {
      target.set(readBlobSync(this.blob.slice(position, position + target.length)));
      return;
    }
    for (let written = 0; written < target.length;) {
      const offset = (position + written) % BLOCK_SIZE_BYTES;
      const byteCount = Math.min(BLOCK_SIZE_BYTES - offset, target.length - written);
      target.set(
        this.getBlock(position + written - offset).subarray(offset, offset + byteCount),
        written,
      );
      written += byteCount;
    }
  }

  private getBlock(start: number): Uint8Array {
    const block =
      this.blocks.get(start) ?? readBlobSync(this.blob.slice(start, start + BLOCK_SIZE_BYTES));
    // A Map iterates in insertion order, so its first key is the least recently used.
    this.blocks.delete(start);
    this.blocks.set(start, block);
    const [oldestStart = start] = this.blocks.keys();
    if (this.blocks.size > MAX_CACHED_BLOCKS) this.blocks.delete(oldestStart);
    return block;
  }
}
