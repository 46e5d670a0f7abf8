import { HUD_INKS } from '../inks';
import build from './build';
import inks from './inks';
import layouts from './layouts';
import Scene from './MechaScene';
import pose from './pose';

export default {
  name: 'Mecha',
  fontFamily: 'Oxanium-SemiBold',
  inks,
  // The caption stands on a lit plate.
  captionStyle: { color: HUD_INKS.ground, textTransform: 'uppercase' },
  layouts,
  build,
  pose,
  Scene,
};
