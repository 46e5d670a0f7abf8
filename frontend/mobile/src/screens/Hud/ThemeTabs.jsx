import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { HUD_THEMES } from '@/components/drawings/hud/themes';
import { radius, TOUCH_TARGET } from '@/config/theme';
import { THEME_IDS } from '@/models/hud/choices';
import { trayStyle } from './styles';

export default function ThemeTabs({ choices }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Theme" style={[trayStyle, styles.tabs]}>
      {THEME_IDS.map(id => {
        const chosen = id === choices.themeId;
        return (
          <TouchableRipple
            key={id}
            borderless
            role="radio"
            aria-label={HUD_THEMES[id].name}
            aria-checked={chosen}
            onPress={() => choices.chooseTheme(id)}
            style={[styles.tab, chosen && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.2}
              style={chosen && { color: colors.onPrimary }}
            >
              {HUD_THEMES[id].name}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, maxWidth: 318 },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
