import ScanFace from 'lucide-react-native/icons/scan-face';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../ui/Icon';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import { createOutlinePath, OUTLINE_VIEW_SIZE } from '../outlinePath';
import { CameraIndicator } from './CameraIndicator';
import { useRecognition } from './useRecognition';

const INDICATOR_SPACE = 32;

function LiveOutline({ size }: { size: number }) {
  const colors = useColors();
  const outline = useRecognition(({ frame }) => frame.outline);
  if (!outline) return <Icon icon={ScanFace} size={56} color="border" />;
  return (
    <View accessible role="img" aria-label="Outline of your face">
      <Svg width={size} height={size} viewBox={`0 0 ${OUTLINE_VIEW_SIZE} ${OUTLINE_VIEW_SIZE}`}>
        <Path
          d={createOutlinePath(outline)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={0.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** Shows the face's outline, never the camera's picture. Unless `isLive`, it ignores the camera. */
export function FacePreview({ height, isLive }: { height: number; isLive: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.preview, { height, backgroundColor: colors.surfaceMuted }]}>
      {isLive ? (
        <>
          <View style={styles.outline}>
            <LiveOutline size={height - INDICATOR_SPACE} />
          </View>
          <CameraIndicator />
        </>
      ) : (
        <Icon icon={ScanFace} size={56} color="border" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  outline: { flex: 1, justifyContent: 'center' },
});
