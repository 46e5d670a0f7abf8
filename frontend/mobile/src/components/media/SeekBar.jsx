import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';

export default function SeekBar({ label, text, positionS, totalS, onSeek }) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text }}
      tapToSeek
      value={positionS}
      maximumValue={totalS}
      onValueChange={onSeek}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: TOUCH_TARGET },
});
