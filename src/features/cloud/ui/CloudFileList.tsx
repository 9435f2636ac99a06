import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SearchIndex } from '../../../core/SearchIndex';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { AppText } from '../../../ui/AppText';
import { LoadingState } from '../../../ui/Progress';
import { SearchField } from '../../../ui/SearchField';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column } from '../../../ui/Stack';
import { SPACING, useScreenPadding } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import { createEntryLister } from '../cloudEntries';
import type { CloudSession } from '../cloudSession';
import { CloudFileRow } from './CloudFileRow';
import { TransferSummary } from './TransferSummary';

const MIN_SEARCHABLE_COUNT = 10;

interface CloudFileListProps {
  session: CloudSession;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
}

export function CloudFileList({ session, children }: CloudFileListProps) {
  const { catalog, queue, libraryId } = session;
  const padding = useScreenPadding();
  const documents = useRecords(DOCUMENTS);
  const { files, library, error } = useStore(catalog.state);
  const transfers = useStore(queue.transfers);
  const [query, setQuery] = useState('');
  const [listEntries] = useState(createEntryLister);
  const entries = useMemo(
    () => listEntries(documents, files, libraryId),
    [documents, files, libraryId, listEntries],
  );
  const matches = useMemo(
    () => (query ? new SearchIndex(entries, ({ title }) => title).findItems(query) : entries),
    [entries, query],
  );

  function renderEmptyState() {
    if (query) return <AppText color="textMuted">No file matches “{query}”.</AppText>;
    if (!library && error === null) return <LoadingState label="Loading cloud files" />;
    return (
      <AppText color="textMuted">
        {library
          ? 'No files yet. Import a PDF or an ebook in the Library, then upload it here.'
          : 'Your cloud files appear here when the server answers.'}
      </AppText>
    );
  }

  return (
    <FlatList
      data={matches}
      extraData={transfers}
      keyExtractor={(entry) => entry.sha256}
      renderItem={({ item }) => (
        <CloudFileRow {...item} transfer={transfers.get(item.sha256)} session={session} />
      )}
      ListHeaderComponent={
        <Column gap="lg">
          {children}
          <Column gap="sm" style={styles.filesHeader}>
            <SectionHeader title="Files" />
            {(entries.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <SearchField placeholder="Search files" query={query} onChange={setQuery} />
            )}
            <TransferSummary queue={queue} minCount={2} />
          </Column>
        </Column>
      }
      ListEmptyComponent={renderEmptyState()}
      initialNumToRender={16}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  filesHeader: { marginBottom: SPACING.sm },
});
