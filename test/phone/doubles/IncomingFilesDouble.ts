import type { Spec } from '../../../src/adapters/phone/specs/NativeIncomingFiles';
import { createNativeEvent } from './nativeEvent';

export class IncomingFilesDouble implements Spec {
  readonly onFilesPending = createNativeEvent<number>();
  private readonly pendingFiles: object[] = [];

  addFiles(files: object[]): void {
    this.onFilesPending.emit(this.pendingFiles.push(...files));
  }

  takePendingFiles(): Promise<object[]> {
    return Promise.resolve(this.pendingFiles.splice(0));
  }
}
