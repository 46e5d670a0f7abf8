import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';
import FigurePicker from './FigurePicker';
import { trayStyle } from './styles';
import Tool from './Tool';
import WarningTools from './WarningTools';

const PALETTES = {
  auto: { icon: 'theme-light-dark', caption: 'Auto' },
  night: { icon: 'weather-night', caption: 'Night' },
  day: { icon: 'white-balance-sunny', caption: 'Day' },
};

export default function ToolBar({ choices }) {
  const navigation = useNavigation();
  const { unit, mirrored, warns, cycle } = choices;
  const [choosingFigures, setChoosingFigures] = useState(false);
  const palette = PALETTES[choices.palette];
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
      ...palette,
      label: `Colours: ${palette.caption}`,
      onPress: () => cycle('palette'),
    },
    {
      icon: 'view-split-vertical',
      label: 'Choose the large figures',
      caption: 'Figures',
      onPress: () => setChoosingFigures(true),
    },
    {
      icon: 'alert-circle-outline',
      label: 'Speed warning',
      caption: 'Warn',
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
        {tools.map((tool, index) => (
          <Tool key={index} style={styles.tool} {...tool} />
        ))}
      </View>
      {warns && <WarningTools choices={choices} />}
      {choosingFigures && (
        <FigurePicker
          choices={choices}
          onDismiss={() => setChoosingFigures(false)}
        />
      )}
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
  // Narrow enough to share a row with the warning's tools on the smallest phone in landscape.
  tools: { flexGrow: 1, flexBasis: 300, maxWidth: 400 },
  tool: { flex: 1 },
});
