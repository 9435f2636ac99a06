import { useMemo, useState } from 'react';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { guessBook, listBooks } from '../indexImport/indexBooks';
import type { IndexLayout } from '../indexImport/indexLayout';
import { convertIndexToTunes } from '../indexImport/indexTunes';

const PAGE_OFFSET_PATTERN = /^([+-]?\d{1,5})?$/;

/** The user's choices in the index preview, and the tunes that result from them. */
export function useIndexSettings(
  { rows, mapping: detectedMapping }: IndexLayout,
  document: DocumentRecord,
) {
  const [mapping, setMapping] = useState(detectedMapping);
  const [chosenBook, setBook] = useState<string>();
  const [offsetText, setOffsetText] = useState('0');

  const books = useMemo(() => listBooks(rows, mapping.book), [rows, mapping.book]);
  const book = books.some(({ name }) => name === chosenBook)
    ? chosenBook
    : guessBook(books, document.title);
  const isOffsetValid = PAGE_OFFSET_PATTERN.test(offsetText.trim());
  const pageOffset = isOffsetValid ? Number(offsetText) : 0;
  const pageCount = document.pageCount ?? 1;
  const conversion = useMemo(
    () => convertIndexToTunes(rows, { mapping, book, pageOffset, pageCount }),
    [rows, mapping, book, pageOffset, pageCount],
  );

  return {
    mapping,
    setMapping,
    books,
    book,
    setBook,
    offsetText,
    setOffsetText,
    shiftOffset: (pageDelta: number) => setOffsetText(String(pageOffset + pageDelta)),
    isOffsetValid,
    conversion,
  };
}

export type IndexSettings = ReturnType<typeof useIndexSettings>;
