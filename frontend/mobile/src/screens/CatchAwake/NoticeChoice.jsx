import dayjs from 'dayjs';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useStatusNotices } from '@/hooks/status';
import { NOTICE_HOURS, NOTICES_A_DAY } from '@/models/status/statusNotice';
import { formatClock } from '@/utils/time';

const OCCASIONS = {
  'eye-outline': 'When the car is awake and can be read',
  'timer-outline': 'When it has stayed awake for 3 hours',
  'battery-charging-high': 'When the charge should be done',
};

const IN_BROWSER = Platform.OS === 'web';

const atHour = hour => formatClock(dayjs(0).hour(hour).minute(0));

function Occasion({ icon, words }) {
  const { colors } = useTheme();
  return (
    <View style={styles.occasion}>
      <Icon source={icon} size={20} color={colors.primary} />
      <Text variant="bodyMedium" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const Blocked = ({ onOpenSettings }) => (
  <Notice
    tone="warning"
    icon="bell-off-outline"
    title="Notifications are blocked"
    message={
      IN_BROWSER
        ? 'Allow them beside the address bar, then turn them on here.'
        : 'Allow them in the phone’s settings, then turn them on here.'
    }
  >
    {!IN_BROWSER && (
      <ActionButton mode="outlined" onPress={onOpenSettings}>
        Open settings
      </ActionButton>
    )}
  </Notice>
);

export default function NoticeChoice() {
  const { on, blocked, turn, openSettings } = useStatusNotices();

  return (
    <>
      <Panel title={`Silent notifications are ${on ? 'on' : 'off'}`}>
        {Object.entries(OCCASIONS).map(([icon, words]) => (
          <Occasion key={icon} icon={icon} words={words} />
        ))}
        <Caption variant="bodyMedium">
          At most {NOTICES_A_DAY} a day, and none between{' '}
          {atHour(NOTICE_HOURS.until)} and {atHour(NOTICE_HOURS.from)}. They
          never wake the car.
        </Caption>
        <ActionButton
          mode={on ? 'outlined' : 'contained'}
          busy={turn.busy}
          onPress={() => turn.run(!on)}
        >
          {on ? 'Turn off notifications' : 'Turn on notifications'}
        </ActionButton>
      </Panel>
      {blocked && <Blocked onOpenSettings={openSettings} />}
      <FailureNotice error={turn.error} />
      <Caption>
        Each time you open the app, it keeps checking for the next 8 hours.{' '}
        {IN_BROWSER
          ? 'Leave this tab open.'
          : 'Your phone decides how often, so a notification can be late or missed.'}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  occasion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1 },
});
