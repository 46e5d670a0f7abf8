import { View } from 'react-native';
import { HUD_THEMES } from '@/components/drawings/hud/themes';
import { THEME_IDS } from '@/models/hud/choices';
import Option from './Option';
import { tabsStyle } from './styles';

export default function ThemeTabs({ choices }) {
  return (
    <View role="radiogroup" aria-label="Theme" style={tabsStyle}>
      {THEME_IDS.map(id => (
        <Option
          key={id}
          label={HUD_THEMES[id].name}
          chosen={id === choices.themeId}
          onPress={() => choices.chooseTheme(id)}
        />
      ))}
    </View>
  );
}
