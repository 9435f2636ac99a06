import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { formatCount } from '../../../core/formatting';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS, type DocumentRecord } from '../../../storage/schemas/document';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useStore } from '../../../ui/useStore';
import { IMPORT_FAILED_MESSAGE } from '../import/importErrors';
import type { ImportOutcome } from '../import/importFile';
import { useLibrary } from './LibraryContext';

/** In a smaller library the new rows are in view, and need no notice. */
const MIN_LIBRARY_SIZE_FOR_NOTICE = 8;

/** A notice for each failed file, one for the duplicates, and one for the new documents. */
export function ImportResults() {
  const collection = useRuntime().database.getCollection(DOCUMENTS);
  const { importQueue } = useLibrary();
  const navigation = useAppNavigation();
  const results = useStore(importQueue.results);
  const librarySize = useRecords(DOCUMENTS).length;

  // Failures stay until they are dismissed. The other notices go when the user leaves the screen.
  useFocusEffect(
    useCallback(
      () => () => importQueue.dismissResults(({ status }) => status !== 'failed'),
      [importQueue],
    ),
  );

  function selectDocuments(status: ImportOutcome['status']): DocumentRecord[] {
    return results.flatMap((result) =>
      result.status === status ? (collection.getRecord(result.documentId) ?? []) : [],
    );
  }

  function renderOpenButton(label: string, [document, ...others]: DocumentRecord[]) {
    if (!document || others.length > 0) return null;
    return (
      <Button
        label={label}
        onPress={() => navigation.navigate('Reader', { documentId: document.id })}
      />
    );
  }

  const failures = results.filter((result) => result.status === 'failed');
  const duplicates = selectDocuments('duplicate');
  const imported = selectDocuments('imported');
  return (
    <>
      {failures.map((failure, index) => (
        <Notice
          key={index}
          severity="error"
          title={IMPORT_FAILED_MESSAGE}
          description={`${failure.fileName}: ${failure.cause}`}
          onDismiss={() => importQueue.dismissResults((result) => result === failure)}
        />
      ))}
      {duplicates.length > 0 && (
        <Notice
          severity="info"
          title="Already in your library"
          description={duplicates.map(({ title }) => `“${title}”`).join(', ')}
          onDismiss={() => importQueue.dismissResults(({ status }) => status === 'duplicate')}
        >
          {renderOpenButton('Open that copy', duplicates)}
        </Notice>
      )}
      {imported.length > 0 && librarySize >= MIN_LIBRARY_SIZE_FOR_NOTICE && (
        <Notice
          severity="info"
          title={`${formatCount(imported.length, 'document')} imported`}
          onDismiss={() => importQueue.dismissResults(({ status }) => status === 'imported')}
        >
          {renderOpenButton('Open it', imported)}
        </Notice>
      )}
    </>
  );
}
