import type { ReactNode } from 'react';
import type { AnnotateParams } from '../../../runtime/routes';

interface ReaderAnnotations {
  /** An offer to recover a draft, or `null`. The Reader shows it below its top bar. */
  notice: ReactNode;
  /** Exports the current PDF with its markings. */
  exportPdf: () => void;
}

/** `current` is what the Reader shows, or `null` if that is not a PDF or an EPUB. */
export const useReaderAnnotations: (current: AnnotateParams | null) => ReaderAnnotations = () => ({
  notice: null,
  exportPdf: () => undefined,
});
