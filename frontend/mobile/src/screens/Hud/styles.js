import { darkTheme, radius } from '@/config/theme';

export const TRAY = '#171717';

/** Paper's theme inside the HUD: dark whatever the system says, and tinted like the instrument. */
export const controlsTheme = ({ inks }) => ({
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    primary: inks.accent,
    secondary: inks.accent,
    onSurface: inks.figure,
    onPrimary: '#000000',
  },
});

/** The rounded ground under a group of controls. */
export const trayStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  borderRadius: radius.card,
  backgroundColor: TRAY,
};

export const tabsStyle = { ...trayStyle, flex: 1, maxWidth: 318 };
