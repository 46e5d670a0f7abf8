import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { mapsApiKey } from '@/config/env';
import { toRegion } from '@/utils/mapFrame';
import PinPlane, { circleFill, mapBox } from './PinPlane';
import { DOTS, LINE_WIDTH } from './PlaneLines';
import useMapFrame from './useMapFrame';

const DOT_RADIUS_M = 5;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function StreetMap({ label, pins, dots = [], lines = [], onPick }) {
  const { colors, dark } = useTheme();
  const frame = useMapFrame({ pins, dots, lines });
  const editable = Boolean(onPick);
  const pick = ({ nativeEvent: { coordinate } }) =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View style={mapBox}>
      <MapView
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        // On Android, `animateToRegion` throws if the map has no size yet. This waits for one.
        region={frame ? toRegion(frame) : undefined}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        onPress={pick}
        onPoiClick={pick}
      >
        {lines.map(({ points, color, isDotted }, index) => (
          <Polyline
            key={index}
            coordinates={points.map(toCoordinate)}
            strokeColor={color}
            strokeWidth={LINE_WIDTH}
            lineDashPattern={isDotted ? DOTS : undefined}
          />
        ))}
        {dots.map(dot => (
          <Circle
            key={dot.id}
            center={toCoordinate(dot)}
            radius={DOT_RADIUS_M}
            fillColor={colors.onSurfaceVariant}
            strokeColor={colors.background}
          />
        ))}
        {pins
          .filter(pin => pin.radiusM)
          .map(pin => (
            <Circle
              key={pin.title}
              center={toCoordinate(pin)}
              radius={pin.radiusM}
              fillColor={circleFill(colors)}
              strokeColor={colors.primary}
              strokeWidth={2}
            />
          ))}
        {pins.map(pin => (
          <Marker
            key={pin.title}
            coordinate={toCoordinate(pin)}
            title={pin.title}
            pinColor={pin.isEnd ? colors.error : colors.secondary}
            draggable={editable}
            onDragEnd={pick}
          />
        ))}
      </MapView>
    </View>
  );
}

/**
 * A map of `pins` (`{lat, lng, title, radiusM?, isEnd?}`) among `dots` (`{id, lat, lng}`)
 * and `lines` (`{points, color, isDotted}`). With `onPick({lat, lng})`, the owner can tap it or drag a pin.
 */
export default function PinMap(props) {
  // Google's map view crashes an app that has no key for it.
  return Platform.OS === 'android' && !mapsApiKey ? (
    <PinPlane {...props} />
  ) : (
    <StreetMap {...props} />
  );
}
