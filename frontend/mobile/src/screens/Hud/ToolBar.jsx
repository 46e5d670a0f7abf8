import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '@/config/theme';
import { trayStyle } from './styles';
import Tool from './Tool';

function WarningStepper({ choices: { warnAbove, unit, stepWarning } }) {
  return (
    <View style={trayStyle}>
      <Tool
        icon="minus"
        label="Lower the warning"
        onPress={() => stepWarning(-1)}
      />
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={1.2}
        style={styles.limit}
      >
        {`Warn over ${warnAbove} ${unit.label}`}
      </Text>
      <Tool
        icon="plus"
        label="Raise the warning"
        onPress={() => stepWarning(1)}
      />
    </View>
  );
}

export default function ToolBar({ choices }) {
  const navigation = useNavigation();
  const { unit, mirrored, warns, cycle } = choices;
  const brightness = `${Math.round(choices.brightness * 100)}%`;
  const tools = [
    {
      icon: 'speedometer',
      label: `Unit: ${unit.label}`,
      caption: unit.label,
      onPress: () => cycle('distanceUnit'),
    },
    {
      icon: 'flip-horizontal',
      label: 'Mirror for the windscreen',
      caption: 'Mirror',
      checked: mirrored,
      onPress: () => cycle('mirrored'),
    },
    {
      icon: 'brightness-6',
      label: `Brightness: ${brightness}`,
      caption: brightness,
      onPress: () => cycle('brightness'),
    },
    {
      icon: 'alert-circle-outline',
      label: 'Speed warning',
      caption: 'Warning',
      checked: warns,
      onPress: () => cycle('warns'),
    },
    {
      icon: 'timer-outline',
      label: 'Launch timer',
      caption: 'Launch',
      onPress: () => navigation.navigate('Launch'),
    },
  ];

  return (
    <View style={styles.bar}>
      <View style={[trayStyle, styles.tools]}>
        {tools.map(tool => (
          <Tool key={tool.icon} style={styles.tool} {...tool} />
        ))}
      </View>
      {warns && <WarningStepper choices={choices} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    gap: space.gap,
  },
  tools: { width: '100%', maxWidth: 374, gap: 2 },
  tool: { flex: 1 },
  limit: { minWidth: 140, textAlign: 'center' },
});
