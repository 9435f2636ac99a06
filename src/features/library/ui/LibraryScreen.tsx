import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Column } from '../../../ui/Stack';
import { SPACING, useScreenPadding } from '../../../ui/theme';
import { BackupNotice } from '../../cloud/ui/BackupNotice';
import { useLoadTunes } from '../../tunes/ui/useLoadTunes';
import { EmptyLibrary } from './EmptyLibrary';
import { ImportButton } from './ImportButton';
import { ImportProgress } from './ImportProgress';
import { ImportResults } from './ImportResults';
import { useLibrary } from './LibraryContext';
import { LibraryOverview } from './LibraryOverview';
import { SearchResults } from './SearchResults';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';
import { useIncomingFileToasts } from './useIncomingFileToasts';

export function LibraryScreen() {
  const { search } = useLibrary();
  const paddingHorizontal = useScreenPadding();
  const hasDocuments = useRecords(DOCUMENTS).length > 0;
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';
  const isLoadingTunes = useLoadTunes();
  useIncomingFileToasts();

  useEffect(() => {
    if (!isLoadingTunes) search.prepareIndexes();
  }, [search, isLoadingTunes]);

  return (
    <Screen title="Library" actions={<ImportButton />}>
      {(hasDocuments || isSearching) && (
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
      {isSearching && <SearchResults query={query} isLoadingTunes={isLoadingTunes} />}
      <Column fill style={isSearching && styles.hidden}>
        {hasDocuments ? <LibraryOverview /> : <EmptyLibrary />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.sm },
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  hidden: { display: 'none' },
});
