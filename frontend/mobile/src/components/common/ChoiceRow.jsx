import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';
import ActionButton from './ActionButton';

/** One of a few `{value, label}` options. It wraps on narrow screens. */
export default function ChoiceRow({
  label,
  options,
  value,
  onChange,
  disabled,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <ActionButton
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          mode={option.value === value ? 'contained' : 'outlined'}
          icon={option.icon}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          {option.label}
        </ActionButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  option: { flexGrow: 1, maxWidth: '100%' },
});
