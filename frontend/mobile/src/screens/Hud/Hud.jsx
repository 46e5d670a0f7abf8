import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import LocationGate from '@/components/common/LocationGate';
import { HUD_THEMES } from '@/components/drawings/hud/themes';
import { space } from '@/config/theme';
import useHudChoices from '@/hooks/hud/useHudChoices';
import CloseTool from './CloseTool';
import LiveHud from './LiveHud';
import { DemoSwitch } from './Offers';
import { controlsTheme } from './styles';

export default function Hud({ navigation, route }) {
  const focused = useIsFocused();
  const choices = useHudChoices();
  const theme = HUD_THEMES[choices.themeId];
  const paperTheme = useMemo(() => controlsTheme(theme), [theme]);
  const playing = [true, 'true', '1'].includes(route.params?.demo);
  const demo = {
    playing,
    toggle: () => navigation.setParams({ demo: playing ? undefined : true }),
  };
  const hud = <LiveHud theme={theme} choices={choices} demo={demo} />;

  return (
    <ThemeProvider theme={paperTheme}>
      {focused && <StatusBar hidden />}
      <SafeAreaView style={styles.screen}>
        {playing ? (
          hud
        ) : (
          <LocationGate
            feature="The HUD"
            header={<CloseTool style={styles.close} />}
            otherActions={<DemoSwitch demo={demo} />}
          >
            {hud}
          </LocationGate>
        )}
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  close: { alignSelf: 'flex-start', margin: space.gap },
});
