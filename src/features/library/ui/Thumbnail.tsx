import { useFocusEffect } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { Icon } from '../../../ui/Icon';
import { RADIUS, useColors } from '../../../ui/theme';
import { DOCUMENT_ICONS } from './documentIcons';
import { useLibrary } from './LibraryContext';

/** Between A4 and US Letter, so that filling the frame crops only a page's margins. */
const HEIGHT_TO_WIDTH_RATIO = 1.36;

/** Returns `undefined` while loading, and an empty string for a document without a thumbnail. */
function useThumbnailUri({
  id,
  type,
  localPath,
  needsPassword,
}: DocumentRecord): string | undefined {
  const { thumbnails } = useLibrary();
  const [loaded, setLoaded] = useState<{ id: string; uri: string } | null>(null);
  const uri = loaded?.id === id ? loaded.uri : thumbnails.getLoadedThumbnail(id);
  const hasImage = Boolean(uri);

  const startLoading = useCallback(() => {
    if (hasImage) return;
    const controller = new AbortController();
    void thumbnails
      .loadThumbnail({ id, type, localPath, needsPassword }, controller.signal)
      .catch((error: unknown) =>
        console.warn(`Loading the thumbnail of document ${id} failed`, error),
      )
      .then((loadedUri) => {
        if (!controller.signal.aborted) setLoaded({ id, uri: loadedUri ?? '' });
      });
    return () => controller.abort();
  }, [thumbnails, hasImage, id, type, localPath, needsPassword]);
  // A covered screen renders no thumbnails, which would take the engine from the Reader.
  useFocusEffect(startLoading);

  return uri;
}

/** The first page or the cover, or an icon for a document that has neither. */
export const Thumbnail = memo(function Thumbnail({
  document,
  width,
}: {
  document: DocumentRecord;
  width: number;
}) {
  const colors = useColors();
  const uri = useThumbnailUri(document);
  const size = { width, height: Math.round(width * HEIGHT_TO_WIDTH_RATIO) };
  const icon = document.needsPassword ? Lock : DOCUMENT_ICONS[document.type];
  return (
    <View aria-hidden style={[styles.frame, size, { backgroundColor: colors.surfaceMuted }]}>
      {uri ? <Image source={{ uri }} fadeDuration={0} style={[styles.image, size]} /> : null}
      {uri === '' && <Icon icon={icon} size={14 + width / 6} color="textMuted" />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    boxShadow: '0 1px 4px rgba(20, 14, 6, 0.28)',
  },
  image: { borderRadius: RADIUS.sm },
});
