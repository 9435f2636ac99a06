import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../core/formatting';
import { SearchIndex } from '../../../core/SearchIndex';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { Tune } from '../../../storage/schemas/tuneList';
import { AppText } from '../../../ui/AppText';
import { ButtonRow } from '../../../ui/Button';
import { MenuButton } from '../../../ui/MenuButton';
import { SearchField } from '../../../ui/SearchField';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SPACING, useScreenPadding } from '../../../ui/theme';
import { useEntryActions } from '../../library/ui/useEntryActions';
import { getTuneKey } from '../tuneLists';
import { TuneRow } from './TuneRow';

interface TuneTableProps {
  document: DocumentRecord;
  tunes: readonly Tune[];
  /** Shown beside the search field. */
  buttons: ReactNode;
}

/** The tunes of one document in page order, like a table of contents. */
export function TuneTable({ document, tunes, buttons }: TuneTableProps) {
  const { openEntry, showEntryMenu } = useEntryActions();
  const paddingHorizontal = useScreenPadding();
  const [query, setQuery] = useState('');
  const index = useMemo(() => new SearchIndex(tunes, (tune) => tune.title), [tunes]);
  const matches = index.findItems(query);
  return (
    <>
      <ButtonRow style={{ paddingHorizontal, paddingBottom: SPACING.sm }}>
        <View style={styles.search}>
          <SearchField placeholder="Search this book" query={query} onChange={setQuery} />
        </View>
        {buttons}
      </ButtonRow>
      <FlatList
        data={matches}
        keyExtractor={getTuneKey}
        ListHeaderComponent={<SectionHeader title={formatCount(matches.length, 'tune')} />}
        ListEmptyComponent={
          <AppText color="textMuted">Check the spelling, or try fewer words.</AppText>
        }
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal, paddingBottom: SPACING.xl }}
        renderItem={({ item: tune }) => (
          <TuneRow
            tune={tune}
            trailing={
              <MenuButton
                subject={tune.title}
                onPress={() => showEntryMenu({ kind: 'tune', document, tune })}
              />
            }
            onPress={() => openEntry({ kind: 'tune', document, tune })}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 280 } });
