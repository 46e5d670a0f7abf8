import { range } from 'd3-array';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import GroupHeading from '@/components/common/GroupHeading';
import LampPicture from '@/components/drawings/LampPicture';
import PageList from '@/components/layout/PageList';
import { COLUMN_MAX_WIDTH, space } from '@/config/theme';
import { COLOR_NAMES, LAMPS } from '@/models/lamps/catalogue';

const LEAST_TILE_WIDTH = 118;

// Grouped by colour, which is the first thing that an owner knows about a strange lamp.
const rowsOf = columns =>
  Object.entries(COLOR_NAMES).flatMap(([color, name]) => {
    const lamps = LAMPS.filter(lamp => lamp.color === color);
    return range(0, lamps.length, columns).map(first => ({
      heading: first === 0 ? `${name} lamps` : null,
      cells: range(columns).map(column => lamps[first + column]),
    }));
  });

export default function LampGallery({ navigation }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor(
      Math.min(width, COLUMN_MAX_WIDTH) / LEAST_TILE_WIDTH / fontScale,
    ),
  );

  const renderTile = lamp => (
    <Panel
      aria-label={lamp.name}
      onPress={() => navigation.navigate('Lamp', { lampId: lamp.id })}
      style={styles.tile}
      contentStyle={styles.tileContent}
    >
      <LampPicture lamp={lamp} size={72} />
      <Text variant="labelMedium" style={styles.name}>
        {lamp.name}
      </Text>
    </Panel>
  );

  return (
    <PageList
      data={rowsOf(columns)}
      keyExtractor={({ cells }) => cells[0].id}
      renderItem={({ item: { heading, cells } }) => (
        <View style={styles.group}>
          {heading && <GroupHeading>{heading}</GroupHeading>}
          <View style={styles.row}>
            {cells.map((lamp, column) => (
              <View key={column} style={styles.cell}>
                {lamp && renderTile(lamp)}
              </View>
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.gap },
  row: { flexDirection: 'row', gap: space.gap },
  cell: { flex: 1 },
  tile: { flexGrow: 1 },
  tileContent: {
    alignItems: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: 12,
  },
  name: { textAlign: 'center' },
});
