import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { radius, space } from '@/config/theme';
import { useGarage } from '@/hooks/garage';
import { offsetFrom, pointFrom, scaleOf } from '@/utils/mapFrame';
import PlaneLines from './PlaneLines';
import useMapFrame from './useMapFrame';

const HEIGHT = 240;
const PIN_SIZE = 32;
const TITLE_WIDTH = 160;
const DOT_SIZE = 8;

export const mapBox = {
  height: HEIGHT,
  borderRadius: radius.card,
  overflow: 'hidden',
};
export const circleFill = colors => `${colors.primary}26`;

const disc = (size, backgroundColor) => ({
  position: 'absolute',
  left: -size / 2,
  top: -size / 2,
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});

function Pin({ pin, pxPerM }) {
  const { colors } = useTheme();
  return (
    <>
      {pin.radiusM ? (
        <View
          style={[
            disc(2 * pin.radiusM * pxPerM, circleFill(colors)),
            styles.circle,
            { borderColor: colors.primary },
          ]}
        />
      ) : null}
      <View style={styles.pin}>
        <Icon
          source={pin.isEnd ? 'map-marker-check' : 'map-marker'}
          size={PIN_SIZE}
          color={pin.isEnd ? colors.error : colors.primary}
        />
      </View>
      <Text
        variant="labelMedium"
        numberOfLines={1}
        style={[styles.title, pin.isEnd && styles.titleAbove]}
      >
        {pin.title}
      </Text>
    </>
  );
}

function Plot({ frame, pins, dots, lines, width }) {
  const { colors } = useTheme();
  const pxPerM = HEIGHT / frame.spanM;
  const scale = scaleOf(frame, useGarage().settings.units);
  const at = point => {
    const { eastM, northM } = offsetFrom(frame, point);
    return [
      styles.anchor,
      {
        transform: [
          { translateX: eastM * pxPerM },
          { translateY: -northM * pxPerM },
        ],
      },
    ];
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.plot]}>
      {lines.length > 0 && width > 0 && (
        <PlaneLines lines={lines} frame={frame} width={width} height={HEIGHT} />
      )}
      {dots.map(dot => (
        <View key={dot.id} style={at(dot)}>
          <View style={disc(DOT_SIZE, colors.onSurfaceVariant)} />
        </View>
      ))}
      {pins.map(pin => (
        <View key={pin.title} style={at(pin)}>
          <Pin pin={pin} pxPerM={pxPerM} />
        </View>
      ))}
      <Caption style={styles.north}>↑ N</Caption>
      <View style={styles.scale}>
        <Caption>{scale.label}</Caption>
        <View
          style={[
            styles.scaleBar,
            {
              width: scale.metres * pxPerM,
              borderColor: colors.onSurfaceVariant,
            },
          ]}
        />
      </View>
    </View>
  );
}

/** `PinMap` without streets: its pins, circles and dots to scale on a plain ground. */
export default function PinPlane({
  label,
  pins,
  dots = [],
  lines = [],
  onPick,
}) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const frame = useMapFrame({ pins, dots, lines }, width / HEIGHT || 1);

  function pick({ nativeEvent: { locationX, locationY } }) {
    const mPerPx = frame.spanM / HEIGHT;
    onPick(
      pointFrom(frame, {
        eastM: (locationX - width / 2) * mPerPx,
        northM: (HEIGHT / 2 - locationY) * mPerPx,
      }),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onPick && frame)}
      onResponderRelease={pick}
      style={[mapBox, styles.plane, { backgroundColor: colors.surfaceVariant }]}
    >
      {frame ? (
        <Plot
          frame={frame}
          pins={pins}
          dots={dots}
          lines={lines}
          width={width}
        />
      ) : (
        <>
          <Icon
            source="map-marker-plus-outline"
            size={PIN_SIZE}
            color={colors.secondary}
          />
          <Caption variant="bodyMedium" style={styles.prompt}>
            To place the pin, use a position or type its coordinates.
          </Caption>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plane: { alignItems: 'center', justifyContent: 'center', gap: space.gap },
  prompt: { maxWidth: 240, textAlign: 'center' },
  plot: { pointerEvents: 'none' },
  anchor: { position: 'absolute', left: '50%', top: '50%' },
  circle: { borderWidth: 2 },
  pin: {
    position: 'absolute',
    left: -PIN_SIZE / 2,
    top: 3 - PIN_SIZE,
    width: PIN_SIZE,
    height: PIN_SIZE,
  },
  title: {
    position: 'absolute',
    left: -TITLE_WIDTH / 2,
    width: TITLE_WIDTH,
    maxWidth: TITLE_WIDTH,
    textAlign: 'center',
  },
  titleAbove: { bottom: PIN_SIZE - 3 },
  north: { position: 'absolute', top: 12, right: space.page },
  scale: { position: 'absolute', bottom: 12, left: space.page },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
