import { useMemo } from 'react';
import { HUD_THEMES, inPalette } from '@/components/drawings/hud/themes';
import { controlsTheme } from './styles';

/** The chosen `theme` in its 'day' or 'night' palette, and Paper's theme to go with it. */
export default function useHudTheme(themeId, palette) {
  return useMemo(() => {
    const theme = inPalette(HUD_THEMES[themeId], palette);
    return { theme, paperTheme: controlsTheme(theme) };
  }, [themeId, palette]);
}
