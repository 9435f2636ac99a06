/** A document's bytes, with what is needed to open them. */
export interface DocumentSource {
  documentId: string;
  blob: Blob;
  password: string | null;
}
