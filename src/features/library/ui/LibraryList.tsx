import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SPACING, useColors, useScreenPadding, useSizeClass } from '../../../ui/theme';
import type { LibraryEntry } from '../libraryEntries';
import { DocumentShelf } from './DocumentShelf';
import { SwipeableEntryRow } from './EntryRow';

export interface LibrarySection {
  title: string;
  entries: LibraryEntry[];
  /** `collapsed` has small rows, and shows only the first few until the user asks for all. */
  layout: 'shelf' | 'collapsed' | 'rows';
  headerAction?: ReactNode;
}

type ListItem = { key: string; section: LibrarySection } & (
  { kind: 'header' | 'shelf' } | { kind: 'row'; firstEntryIndex: number }
);

const COLLAPSED_ROW_COUNT = 2;
const THREE_COLUMN_WINDOW_WIDTH = 1360;

/** All sections in one virtualized list, with one to three entries in each row. */
export function LibraryList({ sections }: { sections: LibrarySection[] }) {
  const colors = useColors();
  const padding = useScreenPadding();
  const isCompact = useSizeClass() === 'compact';
  const wideColumnCount = useWindowDimensions().width < THREE_COLUMN_WINDOW_WIDTH ? 2 : 3;
  const columnCount = isCompact ? 1 : wideColumnCount;
  const largeThumbnailWidth = isCompact ? 44 : 64;
  const [isExpandedByTitle, setIsExpandedByTitle] = useState<Record<string, boolean>>({});

  const countRows = ({ entries }: LibrarySection) => Math.ceil(entries.length / columnCount);
  const isCollapsible = (section: LibrarySection) =>
    section.layout === 'collapsed' && countRows(section) > COLLAPSED_ROW_COUNT;

  function createItems(section: LibrarySection): ListItem[] {
    const { title, entries, layout } = section;
    if (entries.length === 0) return [];
    const header: ListItem = { kind: 'header', key: title, section };
    if (layout === 'shelf') return [header, { kind: 'shelf', key: `${title}/shelf`, section }];
    const isCollapsed = isCollapsible(section) && !isExpandedByTitle[title];
    const rows = Array.from(
      { length: isCollapsed ? COLLAPSED_ROW_COUNT : countRows(section) },
      (_, rowIndex): ListItem => ({
        kind: 'row',
        key: `${title}/${rowIndex}`,
        section,
        firstEntryIndex: rowIndex * columnCount,
      }),
    );
    return [header, ...rows];
  }

  function renderExpandButton({ title, entries }: LibrarySection) {
    const isExpanded = isExpandedByTitle[title] === true;
    return (
      <Button
        variant="plain"
        label={isExpanded ? 'Show fewer' : `Show all ${entries.length}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByTitle({ ...isExpandedByTitle, [title]: !isExpanded })}
      />
    );
  }

  function renderCell({ entries, layout }: LibrarySection, entryIndex: number) {
    const entry = entries[entryIndex];
    if (!entry) return <View key={entryIndex} style={styles.cell} />;
    const thumbnailWidth = layout === 'rows' ? largeThumbnailWidth : undefined;
    return (
      <View key={entryIndex} style={[styles.cell, styles.divider, { borderColor: colors.divider }]}>
        <SwipeableEntryRow {...entry} thumbnailWidth={thumbnailWidth} />
      </View>
    );
  }

  function renderItem({ item }: { item: ListItem }) {
    const { section } = item;
    switch (item.kind) {
      case 'header':
        return (
          <View style={styles.header}>
            <SectionHeader
              title={section.title}
              trailing={isCollapsible(section) ? renderExpandButton(section) : section.headerAction}
            />
          </View>
        );
      case 'shelf':
        return <DocumentShelf entries={section.entries} />;
      case 'row':
        return (
          <View style={styles.row}>
            {Array.from({ length: columnCount }, (_, columnIndex) =>
              renderCell(section, item.firstEntryIndex + columnIndex),
            )}
          </View>
        );
    }
  }

  return (
    <FlatList
      data={sections.flatMap(createItems)}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: padding, paddingBottom: SPACING.xl }}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm, marginRight: -SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xl },
  cell: { flex: 1 },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
});
