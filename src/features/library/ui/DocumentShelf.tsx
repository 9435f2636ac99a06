import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { formatTimeAgo } from '../../../core/formatting';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { AppText } from '../../../ui/AppText';
import {
  RADIUS,
  SPACING,
  useColors,
  useFontScale,
  useIsShortWindow,
  useScreenPadding,
  useSizeClass,
} from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeExtent, type LibraryEntry } from '../libraryEntries';
import { CloudMark } from './CloudMark';
import { DOCUMENT_ICONS } from './documentIcons';
import { IconCaption } from './IconCaption';
import { Thumbnail } from './Thumbnail';
import { useEntryActions } from './useEntryActions';

const CARD_WIDTHS = { compact: 104, medium: 148, expanded: 148 };
const CARD_PADDING = 6;

/** Returns 0 for a score or a webpage, which is not read once from start to end. */
function getReadPct({ type, lastPage, pageCount }: DocumentRecord): number {
  if (type !== 'epub' || pageCount === null || lastPage === 0) return 0;
  return Math.max(1, Math.floor((100 * (lastPage + 1)) / pageCount));
}

/** A row of first pages that scrolls sideways. */
export function DocumentShelf({ entries }: { entries: LibraryEntry[] }) {
  const actions = useEntryActions();
  const sizeClass = useSizeClass();
  const width = CARD_WIDTHS[useIsShortWindow() ? 'compact' : sizeClass] * useFontScale();
  const padding = useScreenPadding();
  const colors = useColors();
  const listRef = useRef<FlatList<LibraryEntry>>(null);
  // A document that was opened from further along moves to the start, and must stay in view.
  const firstDocumentId = entries[0]?.document.id;
  const hasScrolledRef = useRef(false);
  useEffect(() => {
    if (hasScrolledRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstDocumentId]);

  return (
    <FlatList
      ref={listRef}
      onScroll={() => (hasScrolledRef.current = true)}
      horizontal
      data={entries}
      keyExtractor={({ document }) => document.id}
      initialNumToRender={7}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -padding }}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: padding - CARD_PADDING, gap: 0.75 * padding - 2 * CARD_PADDING },
      ]}
      renderItem={({ item: entry }) => {
        const { document } = entry;
        const readPct = getReadPct(document);
        return (
          <Touchable
            style={[styles.card, { width: width + 2 * CARD_PADDING }]}
            onPress={() => actions.openEntry(entry)}
            onLongPress={() => actions.showEntryMenu(entry)}
          >
            <Thumbnail document={document} width={width} />

            <AppText variant="itemTitle" numberOfLines={2} style={styles.title}>
              {document.title}
            </AppText>
            <IconCaption
              icon={DOCUMENT_ICONS[document.type]}
              text={describeExtent(document)}
              maxLineCount={1}
            />
            <AppText variant="caption" color="textMuted">
              {document.lastOpenedAt && formatTimeAgo(document.lastOpenedAt)}
            </AppText>

            {readPct > 0 && (
              <AppText
                aria-label={`${readPct}% read`}
                role="img"
                variant="captionStrong"
                color="onAccent"
                style={[styles.progress, { backgroundColor: colors.accent }]}
              >{`${readPct}%`}</AppText>
            )}
            <CloudMark document={document} />
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  card: { padding: CARD_PADDING, borderRadius: RADIUS.md },
  progress: {
    position: 'absolute',
    top: CARD_PADDING,
    right: CARD_PADDING,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  title: { marginTop: SPACING.sm, marginBottom: 2, fontSize: 16, lineHeight: 21 },
});
