import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import SleepingCar from '@/components/drawings/SleepingCar';
import Page from '@/components/layout/Page';
import { space } from '@/config/theme';
import { useCarAccount } from '@/hooks/account';
import { useDemo } from '@/hooks/demo';
import { useSaveSettings } from '@/hooks/settings';
import { openTabs } from './openTabs';

const PROMISES = [
  {
    icon: 'moon-waning-crescent',
    text: 'Never wakes the car unless you confirm it',
  },
  { icon: 'shield-lock-outline', text: 'Keeps every reading on this phone' },
  {
    icon: 'speedometer',
    text: 'Speed HUD, trips, charging costs and an offline toolkit',
  },
];

export default function Welcome({ navigation }) {
  const { colors } = useTheme();
  const { linked, signIn } = useCarAccount();
  const { enter } = useDemo();
  const saveSettings = useSaveSettings();

  async function connect() {
    if (linked || (await signIn.run()).value) {
      navigation.navigate('Connect');
    }
  }

  async function tryDemo() {
    if ((await enter.run()).ok) {
      openTabs(navigation);
    }
  }

  async function goWithoutCar(...place) {
    if ((await saveSettings.run({ withoutCar: true })).ok) {
      openTabs(navigation, ...place);
    }
  }

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <Page contentStyle={styles.page}>
        <Panel
          style={[styles.hero, { backgroundColor: colors.hero }]}
          contentStyle={styles.heroContent}
        >
          <SleepingCar style={styles.picture} />
          <View>
            <Text variant="titleMedium" style={{ color: colors.accent }}>
              EV Telemetry
            </Text>
            <Text
              role="heading"
              variant="headlineLarge"
              style={{ color: colors.onHero }}
            >
              {'Know your car.\nLet it sleep.'}
            </Text>
          </View>
          {PROMISES.map(({ icon, text }) => (
            <View key={icon} style={styles.promise}>
              <Icon source={icon} size={22} color={colors.accent} />
              <Text
                variant="bodyLarge"
                style={[styles.promiseText, { color: colors.onHeroVariant }]}
              >
                {text}
              </Text>
            </View>
          ))}
        </Panel>
        <FailureNotice
          error={signIn.error ?? enter.error ?? saveSettings.error}
        />
        <ActionButton busy={signIn.busy} onPress={connect}>
          Connect car
        </ActionButton>
        <ActionButton mode="outlined" busy={enter.busy} onPress={tryDemo}>
          Try demo
        </ActionButton>
        <View style={styles.others}>
          <ActionButton mode="text" onPress={() => goWithoutCar('ToolkitTab')}>
            No car yet
          </ActionButton>
          <ActionButton
            mode="text"
            onPress={() => goWithoutCar('SettingsTab', 'Import')}
          >
            Import history
          </ActionButton>
          <ActionButton
            mode="text"
            onPress={() => goWithoutCar('SettingsTab', 'Backup')}
          >
            Restore a backup
          </ActionButton>
        </View>
        <Caption style={styles.small}>
          For Tesla owners. Independent, and not affiliated with or endorsed by
          Tesla.
        </Caption>
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { justifyContent: 'center', maxWidth: 480 },
  hero: { flexGrow: 1, marginBottom: space.gap },
  heroContent: { flexGrow: 1, gap: 12, padding: space.section },
  picture: { flexGrow: 1, minHeight: 110 },
  promise: { flexDirection: 'row', gap: 12 },
  promiseText: { flex: 1 },
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  small: { textAlign: 'center' },
});
