import type { IncomingFiles } from '../../../ports/fileExchange';
import NativeIncomingFiles from '../specs/NativeIncomingFiles';
import { parseExternalFile } from './externalFile';

/** Reports the files sent with "Open with", including those that launched the app. */
export function createIncomingFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      const deliverPendingFiles = async () => {
        const files = await NativeIncomingFiles.takePendingFiles();
        if (files.length > 0) listener(files.map(parseExternalFile));
      };
      const subscription = NativeIncomingFiles.onFilesPending(deliverPendingFiles);
      void deliverPendingFiles();
      return () => subscription.remove();
    },
  };
}
