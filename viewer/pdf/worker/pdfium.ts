import { init, type Methods } from '@embedpdf/pdfium';

/** The members of the Emscripten module that the worker uses. The package leaves them untyped. */
interface WasmRuntime {
  // Growing the memory replaces these arrays, so they must be read again after each call.
  HEAPU8: Uint8Array<ArrayBuffer>;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  wasmExports: { malloc(byteCount: number): number; free(pointer: number): void };
  addFunction(callback: (...args: number[]) => unknown, signature: string): number;
  removeFunction(pointer: number): void;
  UTF16ToString(pointer: number): string;
}

/** PDFium's C API, and access to its memory. */
export class Pdfium {
  private constructor(
    readonly api: Methods,
    readonly runtime: WasmRuntime,
  ) {}

  static async load(wasm: Blob): Promise<Pdfium> {
    // `locateFile` keeps the loader from resolving a URL, which it cannot do in a blob: worker.
    const module = await init({
      wasmBinary: await wasm.arrayBuffer(),
      locateFile: (name: string) => name,
    });
    module.PDFiumExt_Init();
    return new Pdfium(module, module.pdfium as unknown as WasmRuntime);
  }

  allocateBytes(byteCount: number): number {
    const pointer = this.runtime.wasmExports.malloc(byteCount);
    if (pointer === 0) throw new WebAssembly.RuntimeError(`malloc(${byteCount}) failed`);
    return pointer;
  }

  /** Allocates a C struct whose fields are all 32 bits wide. */
  allocateStruct(fields: number[]): number {
    const pointer = this.allocateBytes(fields.length * 4);
    this.runtime.HEAPU32.set(fields, pointer / 4);
    return pointer;
  }

  freeMemory(pointer: number): void {
    this.runtime.wasmExports.free(pointer);
  }

  withBuffer<Result>(byteCount: number, useBuffer: (pointer: number) => Result): Result {
    const pointer = this.allocateBytes(byteCount);
    try {
      return useBuffer(pointer);
    } finally {
      this.freeMemory(pointer);
    }
  }
}
