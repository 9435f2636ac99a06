// A worker-only global, which the DOM types do not declare.
declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const BLOCK_SIZE_BYTES = 128 * 1024;
const MAX_CACHED_BLOCKS = 16;

export function readBlobSync(blob: Blob): Uint8Array {
  return new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob));
}

/** The worker allocates little else, so the garbage collector would let page images pile up. */
function freeBytes({ buffer }: Uint8Array): void {
  (buffer as { transfer?: (byteLength: number) => ArrayBuffer }).transfer?.(0);
}

/** Reads ranges of a Blob. PDFium makes many small reads, and each real read is a slow IPC call. */
export class BlobReader {
  private readonly blocks = new Map<number, Uint8Array>();

  constructor(private readonly blob: Blob) {}

  readInto(target: Uint8Array, position: number): void {
    if (target.length >= BLOCK_SIZE_BYTES) {
      const bytes = readBlobSync(this.blob.slice(position, position + target.length));
      target.set(bytes);
      freeBytes(bytes);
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

  freeBlocks(): void {
    this.blocks.forEach(freeBytes);
    this.blocks.clear();
  }

  private getBlock(start: number): Uint8Array {
    const block =
      this.blocks.get(start) ?? readBlobSync(this.blob.slice(start, start + BLOCK_SIZE_BYTES));
    // A Map iterates in insertion order, so its first key is the least recently used.
    this.blocks.delete(start);
    this.blocks.set(start, block);
    for (const [oldestStart, oldestBlock] of this.blocks) {
      if (this.blocks.size <= MAX_CACHED_BLOCKS) break;
      this.blocks.delete(oldestStart);
      freeBytes(oldestBlock);
    }
    return block;
  }
}
