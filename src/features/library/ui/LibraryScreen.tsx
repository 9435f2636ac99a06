import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/Progress';
import { Screen } from '../../../ui/Screen';
import { SPACING, useScreenPadding } from '../../../ui/theme';
import { BackupNotice } from '../../cloud/ui/BackupNotice';
import { useLoadTunes } from '../../tunes/ui/useLoadTunes';
import { EmptyLibrary } from './EmptyLibrary';
import { ImportButton } from './ImportButton';
import { ImportProgress } from './ImportProgress';
import { ImportResults } from './ImportResults';
import { useLibrary } from './LibraryContext';
import { LibraryList } from './LibraryList';
import { SearchField } from './SearchField';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';
import { useIncomingFileToasts } from './useIncomingFileToasts';
import { useLibrarySections } from './useLibrarySections';

export function LibraryScreen() {
  const { search } = useLibrary();
  const paddingHorizontal = useScreenPadding();
  const hasDocuments = useRecords(DOCUMENTS).length > 0;
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const sections = useLibrarySections(query);
  const isLoadingTunes = useLoadTunes();
  useIncomingFileToasts();

  useEffect(() => {
    if (!isLoadingTunes) search.prepareIndexes();
  }, [search, isLoadingTunes]);

  function renderEmptyState() {
    if (query === '') return <EmptyLibrary />;
    if (isLoadingTunes) return <LoadingState label="Loading tunes" />;
    return (
      <EmptyState
        icon={SearchX}
        title={`Nothing matches “${query}”`}
        description="Check the spelling, or try fewer words."
      />
    );
  }

  return (
    <Screen title="Library" actions={<ImportButton />}>
      {(hasDocuments || query !== '') && (
        <View style={[styles.search, { paddingHorizontal }]}>
          <SearchField
            placeholder="Search documents and tunes"
            query={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <ScrollView
        style={styles.notices}
        contentContainerStyle={{ paddingHorizontal, gap: SPACING.sm }}
      >
        <ImportProgress />
        <ImportResults />
        <UnreadableRecordsNotice />
        <BackupNotice />
      </ScrollView>
      <LibraryList sections={sections} emptyState={renderEmptyState()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.sm },
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
});
