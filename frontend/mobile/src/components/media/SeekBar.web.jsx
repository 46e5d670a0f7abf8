import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';

const BAR = { height: TOUCH_TARGET, margin: 0 };

export default function SeekBar({ label, text, positionS, totalS, onSeek }) {
  const { colors } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={text}
      min={0}
      max={totalS}
      step={0.1}
      value={positionS}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
      style={{ ...BAR, accentColor: colors.primary }}
    />
  );
}
