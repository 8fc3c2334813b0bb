import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme as usePaperTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 10, card: 16, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** The sum of a screen's horizontal margins and a card's horizontal padding. */
export const CARD_INSET = 4 * space.lg;

const light = {
  primary: '#0B6B5B',
  onPrimary: '#FFFFFF',
  rippleOnPrimary: 'rgba(255, 255, 255, 0.24)',
  primaryContainer: '#DDEFE9',
  secondaryContainer: '#CBE7DE',
  background: '#F4F6F4',
  surface: '#FFFFFF',
  surfaceVariant: '#E2E8E5',
  onSurface: '#17201D',
  onSurfaceVariant: '#55625D',
  outline: '#7C8984',
  outlineVariant: '#D3DBD7',
  warning: '#6B4700',
  warningContainer: '#FDF0D5',
  error: '#B3261E',
  errorContainer: '#FBE9E7',
  inverseSurface: '#25302C',
  inverseOnSurface: '#EDF2EF',
  inversePrimary: '#7AD7C1',
  backdrop: 'rgba(9, 16, 14, 0.45)',
};

const dark: typeof light = {
  primary: '#7AD7C1',
  onPrimary: '#00332A',
  rippleOnPrimary: 'rgba(0, 51, 42, 0.24)',
  primaryContainer: '#17372F',
  secondaryContainer: '#224A40',
  background: '#0E1412',
  surface: '#1A2220',
  surfaceVariant: '#2F3A36',
  onSurface: '#E4EBE8',
  onSurfaceVariant: '#A9B7B1',
  outline: '#76847F',
  outlineVariant: '#36423E',
  warning: '#F5CF85',
  warningContainer: '#3A2D10',
  error: '#FFB4AB',
  errorContainer: '#44201C',
  inverseSurface: '#E4EBE8',
  inverseOnSurface: '#17201D',
  inversePrimary: '#0B6B5B',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme extends MD3Theme {
  colors: MD3Theme['colors'] & typeof light;
  /** The colour of a project or a chart series. */
  paletteColor(index: number): string;
}

const type = (fontSize: number, lineHeight: number, fontWeight: '400' | '700') => ({
  fontFamily: MD3LightTheme.fonts.default.fontFamily,
  letterSpacing: 0,
  fontSize,
  lineHeight,
  fontWeight,
});

const fonts = configureFonts({
  config: {
    displaySmall: type(32, 40, '700'),
    headlineMedium: type(28, 34, '700'),
    headlineSmall: type(22, 28, '700'),
    titleLarge: type(19, 24, '700'),
    titleMedium: type(16, 22, '700'),
    titleSmall: type(14, 20, '700'),
    labelLarge: type(15, 20, '700'),
    bodyLarge: type(16, 22, '400'),
    bodyMedium: type(14, 20, '400'),
    bodySmall: type(13, 18, '400'),
  },
});

function themeOf(base: MD3Theme, own: typeof light, palette: string[]): Theme {
  const { primary, onPrimary, primaryContainer, surface, onSurface } = own;
  return {
    ...base,
    fonts,
    paletteColor: (index) => palette[index % palette.length] ?? primary,
    colors: {
      ...base.colors,
      ...own,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      onSecondaryContainer: onSurface,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onSurface,
      onBackground: onSurface,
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

const lightPalette = ['#0B6B5B', '#3F6FD8', '#C2601F', '#8A50C4', '#B8437A', '#1B8299', '#8A7A12', '#5E6F7E'];
const darkPalette = ['#5CC7AE', '#86A9F5', '#EE9A5F', '#BE97EC', '#EA8AB6', '#5FC3D9', '#CDBE5A', '#A3B3C1'];

export const lightTheme = themeOf(MD3LightTheme, light, lightPalette);
export const darkTheme = themeOf(MD3DarkTheme, dark, darkPalette);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
