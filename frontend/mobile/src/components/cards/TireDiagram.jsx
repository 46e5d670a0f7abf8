import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CarPicture from '@/components/drawings/car/CarPicture';
import {
  AXLE_Y,
  CABIN_CENTRE_Y,
  FRAME,
} from '@/components/drawings/car/carShapes';
import useNow from '@/hooks/common/useNow';
import { useGarage } from '@/hooks/garage';
import { shownWrap } from '@/models/garage/wraps';
import { formatAge } from '@/utils/time';
import TirePressure from './TirePressure';

const SIDE_WIDTH = { min: 76, max: 108 };
const LARGE_FROM_HEIGHT = 340;
// Half the height of a figure with its unit, which centres the two on their axle.
const FIGURE_RISE = 24;

/** The car from above with each tire's pressure beside it. It shrinks to fit; `children` float over the cabin. */
export default function TireDiagram({
  reading,
  alerts,
  units,
  vehicle,
  height: fullHeight,
  children,
}) {
  const wrap = shownWrap(vehicle, useGarage().allowance);
  const nowMs = useNow();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const sideWidth = Math.min(SIDE_WIDTH.min * fontScale, SIDE_WIDTH.max);
  const scale = Math.min(
    fullHeight / FRAME.height,
    Math.max((width || windowWidth) - 2 * sideWidth, SIDE_WIDTH.min) /
      FRAME.trackWidth,
  );
  const height = Math.round(FRAME.height * scale);

  const pressureOf = wheel => {
    const carriedFromMs = reading.carriedFromMs[wheel];
    return (
      <TirePressure
        wheel={wheel}
        psi={reading.tirePsi[wheel]}
        age={carriedFromMs && formatAge(carriedFromMs, nowMs)}
        alerts={alerts.filter(alert => alert.wheel === wheel)}
        units={units}
        large={height >= LARGE_FROM_HEIGHT}
      />
    );
  };
  const side = (front, rear) => (
    <View
      style={[styles.side, { paddingTop: AXLE_Y.front * scale - FIGURE_RISE }]}
    >
      <View style={{ minHeight: (AXLE_Y.rear - AXLE_Y.front) * scale }}>
        {pressureOf(front)}
      </View>
      {pressureOf(rear)}
    </View>
  );

  return (
    <View
      style={styles.diagram}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {side('fl', 'rl')}
      <View style={[styles.car, { width: FRAME.trackWidth * scale }]}>
        <CarPicture
          name={vehicle.displayName}
          height={height}
          wrap={wrap}
          reading={reading}
          alerts={alerts}
        />
        <View
          style={[
            styles.overCabin,
            {
              top: (2 * CABIN_CENTRE_Y - FRAME.height) * scale,
              height: 2 * (FRAME.height - CABIN_CENTRE_Y) * scale,
            },
          ]}
        >
          {children}
        </View>
      </View>
      {side('fr', 'rr')}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', justifyContent: 'center' },
  side: { flex: 1, maxWidth: SIDE_WIDTH.max, zIndex: 1 },
  car: { alignItems: 'center', pointerEvents: 'none' },
  overCabin: { position: 'absolute', justifyContent: 'center' },
});
