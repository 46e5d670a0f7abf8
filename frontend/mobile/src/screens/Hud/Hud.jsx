import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import LocationGate from '@/components/common/LocationGate';
import useHudChoices from '@/hooks/hud/useHudChoices';
import { CloseHeader } from './CloseTool';
import LiveHud from './LiveHud';
import { DemoSwitch } from './Offers';
import useHudTheme from './useHudTheme';

export default function Hud({ navigation, route }) {
  const focused = useIsFocused();
  const choices = useHudChoices();
  const { paperTheme } = useHudTheme(choices.themeId, 'day');
  const playing = [true, 'true', '1'].includes(route.params?.demo);
  const demo = {
    playing,
    toggle: () => navigation.setParams({ demo: playing ? undefined : true }),
  };
  const hud = <LiveHud choices={choices} demo={demo} />;

  return (
    <ThemeProvider theme={paperTheme}>
      {focused && <StatusBar hidden />}
      <SafeAreaView style={styles.screen}>
        {playing ? (
          hud
        ) : (
          <LocationGate
            feature="The HUD"
            header={<CloseHeader />}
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
});
