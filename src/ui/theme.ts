import { Platform, useWindowDimensions, type TextStyle } from 'react-native';
import { clampNumber } from '../../protocol/numbers';
import { useIsDarkScheme } from './colorScheme';

const LIGHT_COLORS = {
  background: '#F7F2E8',
  surface: '#FFFDF8',
  /** Tracks, placeholders and pressed rows. */
  surfaceMuted: '#EDE6D7',
  text: '#211C16',
  textMuted: '#655C4F',
  divider: '#E0D7C6',
  /** The outline of a control; 3:1 against the background. */
  border: '#8F8573',
  accent: '#1E4E7A',
  accentMuted: '#DFE7EC',
  onAccent: '#FFFFFF',
  danger: '#A32F1D',
  dangerMuted: '#F7E2DA',
  success: '#2C6638',
  warning: '#7D5200',
  warningMuted: '#F6E8C4',
  backdrop: 'rgba(24, 19, 12, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#15120E',
  surface: '#211D17',
  surfaceMuted: '#2D2820',
  text: '#F0E9DB',
  textMuted: '#B0A693',
  divider: '#383127',
  border: '#7D7361',
  accent: '#96BEE6',
  accentMuted: '#222F3C',
  onAccent: '#0E2033',
  danger: '#F2A090',
  dangerMuted: '#3B211B',
  success: '#93CC9C',
  warning: '#E8C06E',
  warningMuted: '#372C14',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 3, md: 6, lg: 12, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;
/** WCAG's 200 %. At the 357 % that iOS offers, a title would be wider than a phone. */
export const MAX_FONT_SCALE = 2;
export const FLOATING_SHADOW = '0 6px 24px rgba(20, 14, 6, 0.24)';

const SERIF_FONT_FAMILY = Platform.select({
  ios: 'Iowan Old Style',
  android: 'serif',
  default: '"Iowan Old Style", "Palatino Linotype", "Noto Serif", Georgia, serif',
});

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF_FONT_FAMILY, fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontFamily: SERIF_FONT_FAMILY, fontSize: 22, lineHeight: 29, fontWeight: '700' },
  /** The name of a document, tune or set list. */
  itemTitle: { fontFamily: SERIF_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** `compact` is a phone, `medium` an upright tablet, and `expanded` has the tabs in a sidebar. */
export function useSizeClass(): 'compact' | 'medium' | 'expanded' {
  const { width } = useWindowDimensions();
  if (width < 700) return 'compact';
  return width < 900 ? 'medium' : 'expanded';
}

/** The factor by which the system's text size enlarges the app's text. */
export function useFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}

/** `true` on the smallest phones, and on others with large text. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width / useFontScale() < 360;
}

/** `true` on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 500;
}

/** The horizontal padding of a screen's content. */
export function useScreenPadding(): number {
  return useSizeClass() === 'compact' ? SPACING.lg : SPACING.xxl;
}
