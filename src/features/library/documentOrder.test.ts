import { createDocumentFields, type DocumentRecord } from '../../storage/schemas/document';
import { selectFrequentDocuments, selectRecentDocuments } from './documentOrder';

function createDocument(openCount: number, dayOfMonth?: number): DocumentRecord {
  const lastOpenedAt = dayOfMonth ? new Date(2025, 0, dayOfMonth).toISOString() : null;
  const fields = createDocumentFields({ title: 'Score', type: 'pdf', openCount, lastOpenedAt });
  return { ...fields, updatedAt: fields.createdAt };
}

test('Recent is the last 20, newest first', () => {
  const documents = Array.from({ length: 25 }, (_, index) => createDocument(1, index + 1));

  expect(selectRecentDocuments(documents)).toEqual(documents.slice(5).reverse());
});

test('Recent omits a document that was never opened', () => {
  expect(selectRecentDocuments([createDocument(0)])).toEqual([]);
});

test('Frequently used ranks by openCount, then by lastOpenedAt', () => {
  const [older, newer, favorite] = [
    createDocument(3, 2),
    createDocument(3, 3),
    createDocument(9, 1),
  ];

  expect(selectFrequentDocuments([older, newer, favorite])).toEqual([favorite, newer, older]);
});
