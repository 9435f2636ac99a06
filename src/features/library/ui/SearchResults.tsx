import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../core/formatting';
import { useRecords } from '../../../runtime/useRecords';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/Progress';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SPACING, useColors, useScreenPadding } from '../../../ui/theme';
import { EntryRow } from './EntryRow';
import { useLibrary } from './LibraryContext';
import { ResultList } from './ResultList';

/** A single letter matches most of a library. */
const MAX_RESULT_COUNT = 200;

export function SearchResults({
  query,
  isLoadingTunes,
}: {
  query: string;
  isLoadingTunes: boolean;
}) {
  const colors = useColors();
  const paddingHorizontal = useScreenPadding();
  // The search reads these from the database. Subscribing repeats it when they change.
  useRecords(DOCUMENTS);
  useRecords(TUNE_LISTS);
  useRecords(BOOKMARKS);
  const entries = useLibrary().search.findEntries(
    ['document', 'tune', 'bookmark'],
    query,
    MAX_RESULT_COUNT,
  );
  const countText = formatCount(entries.length, 'result');
  const title = entries.length === MAX_RESULT_COUNT ? `Best ${countText}` : countText;

  if (entries.length === 0) {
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
    <ResultList
      query={query}
      data={entries}
      ListHeaderComponent={<SectionHeader title={title} />}
      contentContainerStyle={{ paddingHorizontal, paddingVertical: SPACING.sm }}
      renderItem={({ item }) => (
        <View style={{ borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider }}>
          <EntryRow {...item} />
        </View>
      )}
    />
  );
}
