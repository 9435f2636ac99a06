import type { FileHandle } from '../../protocol/viewer/documents';
import type { Unsubscribe } from '../core/emitter';

/** A file outside the app's storage that the user has selected. */
export interface ExternalFile {
  name: string;
  /** `null` if the file's provider does not report a size. */
  sizeBytes: number | null;
  handle: FileHandle;
  /** Deletes the copy that the system made for the app, if there is one. Never rejects. */
  release?: () => Promise<void>;
}

export interface FilePicker {
  /** Resolves to an empty array if the user cancels. */
  pickDocuments(): Promise<ExternalFile[]>;
  /** Picks one CSV or TSV file. Resolves to `null` if the user cancels. */
  pickTable(): Promise<ExternalFile | null>;
}

/** Files that arrive without the picker: dropped on the window, or sent with "Open with". */
export interface IncomingFiles {
  subscribe(listener: (files: ExternalFile[]) => void): Unsubscribe;
}

export interface FileSharer {
  /** Hands a PDF to the user, as a download or through the share sheet. */
  sharePdf(file: FileHandle, fileName: string): Promise<void>;
}
