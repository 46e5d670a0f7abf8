import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const MARK_SIZE = 12;

/** Marks the points under the finger. Plain views, so that moving it redraws no canvas. */
export default function ChartCursor({ layout, selection }) {
  const { colors } = useTheme();
  const { plot, lines, scaleX, scaleY } = layout;

  return (
    <View
      style={[
        styles.rule,
        {
          left: scaleX(selection.x),
          height: plot.bottom,
          backgroundColor: colors.outline,
        },
      ]}
    >
      {selection.points.map(
        (point, index) =>
          point && (
            <View
              key={lines[index].name}
              style={[
                styles.mark,
                {
                  top: scaleY(point.y) - MARK_SIZE / 2,
                  backgroundColor: lines[index].color,
                  borderColor: colors.surfaceVariant,
                },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', width: 1, pointerEvents: 'none' },
  mark: {
    position: 'absolute',
    left: (1 - MARK_SIZE) / 2,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 2,
  },
});
