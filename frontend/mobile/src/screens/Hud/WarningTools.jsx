import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { trayStyle } from './styles';
import Tool from './Tool';

export default function WarningTools({ choices }) {
  const { warnAbove, unit, chimes, stepWarning, cycle } = choices;
  return (
    <View style={trayStyle}>
      <Tool
        icon="minus"
        label="Lower the warning"
        onPress={() => stepWarning(-1)}
      />
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={1.1}
        style={styles.limit}
      >
        {`Warn over\n${warnAbove} ${unit.label}`}
      </Text>
      <Tool
        icon="plus"
        label="Raise the warning"
        onPress={() => stepWarning(1)}
      />
      <Tool
        icon={chimes ? 'bell-ring-outline' : 'bell-off-outline'}
        label="Chime"
        caption="Chime"
        checked={chimes}
        onPress={() => cycle('chimes')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  limit: { textAlign: 'center' },
});
