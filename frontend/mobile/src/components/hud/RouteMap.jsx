import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import PinMap from '@/components/media/PinMap';
import { space } from '@/config/theme';
import { bandRoute } from '@/models/hud/driveRecap';

// From slow to fast.
const RAMP = {
  light: ['#2458A6', '#1B8A86', '#5E9A2A', '#D98200', '#C42222'],
  dark: ['#6FA3F5', '#4CCFC4', '#A9DB5E', '#FFC04D', '#FF6F61'],
};
const RAMP_STOPS = [0, 0.25, 0.5, 0.75, 1];

function Legend({ limits, colorOf, unit }) {
  return (
    <View style={styles.legend}>
      <Caption>{limits[0]}</Caption>
      <View style={styles.bands}>
        {limits.slice(1).map((limit, band) => (
          <View
            key={limit}
            style={[styles.band, { backgroundColor: colorOf(band) }]}
          />
        ))}
      </View>
      <Caption>{`${limits.at(-1)} ${unit.label}`}</Caption>
    </View>
  );
}

/** A drive's route on the map, coloured by speed and dotted where there was no GPS. */
export default function RouteMap({ route, unit }) {
  const { colors, dark } = useTheme();
  const { limits, stretches } = bandRoute(route, unit);
  if (stretches.length === 0) {
    return null;
  }
  const ramp = scaleLinear(RAMP_STOPS, RAMP[dark ? 'dark' : 'light']);
  const colorOf = band => ramp(band / (limits.length - 2));

  return (
    <>
      <PinMap
        label="Map of the route, coloured by speed"
        pins={[
          { ...route.points[0], title: 'Start' },
          { ...route.points.at(-1), title: 'End', isEnd: true },
        ]}
        lines={stretches.map(({ band, points }) => ({
          points,
          isDotted: band === null,
          color: band === null ? colors.onSurfaceVariant : colorOf(band),
        }))}
      />
      <Legend limits={limits} colorOf={colorOf} unit={unit} />
    </>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
  },
  bands: { flex: 1, flexDirection: 'row', gap: 2 },
  band: { flex: 1, height: 6, borderRadius: 3 },
});
