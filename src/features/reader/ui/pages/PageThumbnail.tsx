import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../ui/AppText';
import { RADIUS, SPACING, useColors } from '../../../../ui/theme';
import { usePageImage, type PageImageLoader } from './usePageImages';

export const THUMBNAIL_WIDTH = 88;
export const THUMBNAIL_HEIGHT = 120;
export const THUMBNAIL_SIZE_PX = 2 * THUMBNAIL_HEIGHT;

interface PageThumbnailProps {
  pageIndex: number;
  loadImage: PageImageLoader;
  isSelected?: boolean;
}

export function PageThumbnail({ pageIndex, loadImage, isSelected }: PageThumbnailProps) {
  const colors = useColors();
  const image = usePageImage(loadImage, pageIndex);
  const frameColor = isSelected ? colors.accent : colors.divider;
  return (
    <View
      aria-hidden
      style={[styles.frame, { borderColor: frameColor, backgroundColor: colors.surfaceMuted }]}
    >
      {image && (
        <Image
          source={{ uri: image.dataUri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.number, { backgroundColor: frameColor }]}>
        <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
          {pageIndex + 1}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    borderWidth: 2,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.sm,
  },
});
