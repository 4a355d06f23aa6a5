import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { DefaultTheme } from 'expo-router';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const radii = { badge: 8, thumbnail: 12, field: 14, button: 16, card: 20 } as const;
export const sizes = { touchTarget: 44, field: 48, button: 54, header: 52 } as const;

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

// Android selects a bundled font by family name alone, so no style sets `fontWeight`.
export const typography = {
  title: { fontFamily: 'Inter_700Bold', fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  chip: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;

const lightPalette = {
  background: '#FAF8F4',
  surface: '#FFFFFF',
  surfaceVariant: '#F0ECE4',
  onSurface: '#17140F',
  onSurfaceVariant: '#6B645A',
  outlineVariant: '#E4DFD5',
  primary: '#C93A16',
  onPrimary: '#FFFFFF',
  success: '#17663F',
  successContainer: '#E1F2E7',
  warning: '#7A4B00',
  warningContainer: '#FCEFD2',
  info: '#1B4FB3',
  infoContainer: '#E4ECFC',
  error: '#B3261E',
  errorContainer: '#FBE4E1',
  backdrop: '#17140F80',
};

const darkPalette: typeof lightPalette = {
  background: '#12110E',
  surface: '#1E1C18',
  surfaceVariant: '#2A2722',
  onSurface: '#F5F1E8',
  onSurfaceVariant: '#A8A195',
  outlineVariant: '#34302A',
  primary: '#FF7A55',
  onPrimary: '#17140F',
  success: '#7FD8A5',
  successContainer: '#163324',
  warning: '#F5C469',
  warningContainer: '#3A2C0E',
  info: '#9DBDFF',
  infoContainer: '#1A2947',
  error: '#FFB4AB',
  errorContainer: '#421A16',
  backdrop: '#000000A6',
};

export type ColorName = keyof typeof lightPalette;

/** Foreground and background pairs of badges and notices. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  inverse: { foreground: 'background', background: 'onSurface' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

function createTheme(baseTheme: MD3Theme, palette: typeof lightPalette) {
  const { background, surface, surfaceVariant, onSurface, onSurfaceVariant } = palette;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...palette,
      primaryContainer: surfaceVariant,
      onPrimaryContainer: onSurface,
      secondary: onSurface,
      onSecondary: background,
      secondaryContainer: onSurface,
      onSecondaryContainer: background,
      tertiary: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: surfaceVariant,
      onTertiaryContainer: onSurface,
      onBackground: onSurface,
      onError: palette.onPrimary,
      onErrorContainer: palette.error,
      outline: onSurfaceVariant,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: onSurfaceVariant,
      inverseSurface: onSurface,
      inverseOnSurface: background,
      inversePrimary: background,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function createNavigationTheme({ dark, colors }: AppTheme): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export const useAppTheme = () => useTheme<AppTheme>();
