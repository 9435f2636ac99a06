import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSettings } from '../../../runtime/useRecords';
import { GESTURE_SETTINGS, getScrollStepPct } from '../../../storage/schemas/gestureSettings';
import type { ReadingEnvironment } from '../viewSteps';

export function useReadingEnvironment(isRecordingOrder = false): ReadingEnvironment {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isDarkMode = useColorScheme() === 'dark';
  const scrollStepPct = getScrollStepPct(useSettings(GESTURE_SETTINGS));
  return useMemo(
    () => ({ isLandscape, isDarkMode, scrollStepPct, isRecordingOrder }),
    [isLandscape, isDarkMode, scrollStepPct, isRecordingOrder],
  );
}
