import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColors, lightColors } from './palette';

export const space = { gap: 8, page: 16, section: 24 };
export const radius = { card: 16 };
export const TOUCH_TARGET = 48;
export const COLUMN_MAX_WIDTH = 720;

/** One family a weight: set these as `fontFamily`, never `fontWeight`, which Android would fake. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const typeScale = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontFamily: /^(body|default)/.test(variant)
        ? fonts.regular
        : fonts.semiBold,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  ]),
);

const face = fontFamily => ({ fontFamily, fontWeight: 'normal' });

// One object serves both Paper and React Navigation.
function createTheme(base, colors) {
  const raised = colors.surfaceVariant;
  return {
    ...base,
    fonts: {
      ...typeScale,
      regular: face(fonts.regular),
      medium: face(fonts.medium),
      bold: face(fonts.semiBold),
      heavy: face(fonts.bold),
    },
    colors: {
      ...base.colors,
      ...colors,
      surface: colors.background,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryContainer,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
