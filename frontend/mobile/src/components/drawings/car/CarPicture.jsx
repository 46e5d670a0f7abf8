import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import StillCanvas from '@/components/media/StillCanvas';
import { DARK_INKS, LIGHT_INKS } from './carInks';
import CarScene from './CarScene';
import { FRAME } from './carShapes';

/** The car scene on a canvas, in the theme's inks. */
function CarPicture({ name, height, alerts = [], style, ...scene }) {
  const { dark } = useTheme();
  const width = Math.round((height * FRAME.width) / FRAME.height);
  const wrapped = scene.wrap ? `, wrapped in ${scene.wrap.name}` : '';

  return (
    <View
      accessible
      role="img"
      aria-label={`${name} from above${wrapped}`}
      style={style}
    >
      <StillCanvas width={width} height={height}>
        <CarScene
          height={height}
          inks={dark ? DARK_INKS : LIGHT_INKS}
          faultyWheels={alerts.map(({ wheel }) => wheel)}
          {...scene}
        />
      </StillCanvas>
    </View>
  );
}

// Its screens render with each tick of their clock, and the drawing need not.
export default memo(CarPicture);
