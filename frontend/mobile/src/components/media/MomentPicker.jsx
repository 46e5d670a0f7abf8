import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import { formatClock, formatDate } from '@/utils/time';

/** The system's picker of a date, or `withTime` of a date and time, in ms. */
export default function MomentPicker({
  label,
  valueMs,
  withTime,
  disabled,
  onChange,
}) {
  const { colors, dark } = useTheme();
  const picker = {
    value: new Date(valueMs),
    onValueChange: (event, date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        mode={withTime ? 'datetime' : 'date'}
        display="compact"
        disabled={disabled}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }

  // Android has one dialog for the date and another for the time.
  const opener = (mode, text) => (
    <ActionButton
      mode="text"
      aria-label={`${label}, ${text}`}
      disabled={disabled}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
    >
      {text}
    </ActionButton>
  );
  return (
    <View style={styles.openers}>
      {opener('date', formatDate(valueMs))}
      {withTime && opener('time', formatClock(valueMs))}
    </View>
  );
}

const styles = StyleSheet.create({
  openers: { flexDirection: 'row', flexWrap: 'wrap' },
});
