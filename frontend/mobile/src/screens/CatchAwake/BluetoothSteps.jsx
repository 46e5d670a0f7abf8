import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import { LINK_PREFIX } from '@/config/links';
import { space } from '@/config/theme';

const IPHONE = {
  title: 'iPhone, with Shortcuts',
  steps: [
    'Open Shortcuts, tap Automation and add a new one.',
    'Choose Bluetooth, your car, and Is Disconnected.',
    'Choose Run Immediately.',
    'Add the action Open App, and pick EV Telemetry.',
  ],
  note: 'This needs iOS 17 or later.',
};

const ANDROID = {
  title: 'Android, with Routines',
  steps: [
    'In Settings, open Modes and Routines and add a routine.',
    'Under If, choose Bluetooth device, your car, and Disconnected.',
    'Under Then, choose to open an app, and pick EV Telemetry.',
  ],
  note: `These are Samsung’s names. On other phones, have an automation app open EV Telemetry or the link ${LINK_PREFIX}cockpit.`,
};

const GUIDES = Platform.select({
  ios: [IPHONE],
  android: [ANDROID],
  default: [IPHONE, ANDROID],
});

export default function BluetoothSteps() {
  return (
    <>
      <Text variant="bodyMedium">
        The car stays awake for about 15 minutes after you leave, and your phone
        can open the app as it loses the car’s Bluetooth. A locked phone may ask
        you to unlock it first.
      </Text>
      {GUIDES.map(({ title, steps, note }) => (
        <Panel key={title} title={title}>
          {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <Text variant="titleSmall" style={styles.number}>
                {index + 1}
              </Text>
              <Text variant="bodyMedium" style={styles.words}>
                {step}
              </Text>
            </View>
          ))}
          <Caption selectable>{note}</Caption>
        </Panel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.gap },
  number: { minWidth: 14 },
  words: { flex: 1 },
});
