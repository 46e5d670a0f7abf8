import { View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import { STATUS_LABELS } from '@/models/inspection/checklist';
import styles from './styles';

/** Pass, Fail or N/A. A second tap takes the choice back. */
export default function StatusChoice({ label, status, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(STATUS_LABELS).map(([value, words]) => (
        <ActionButton
          key={value}
          role="radio"
          aria-checked={value === status}
          mode={value === status ? 'contained' : 'outlined'}
          destructive={value === 'fail'}
          onPress={() => onChange(value === status ? null : value)}
          style={styles.choice}
        >
          {words}
        </ActionButton>
      ))}
    </View>
  );
}
