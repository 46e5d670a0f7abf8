import { GROUND } from '../inks';
import build from './build';
import layouts from './layouts';
import Scene, { MechaBackdrop as Backdrop } from './MechaScene';
import palettes from './palettes';
import pose from './pose';

export default {
  name: 'Mecha',
  fontFamily: 'Oxanium-SemiBold',
  // Oxanium's digits stand this much higher in their line than Inter's.
  fontRiseEm: 0.1,
  palettes,
  // The caption stands on a lit plate.
  captionStyle: { color: GROUND, textTransform: 'uppercase' },
  layouts,
  build,
  pose,
  Backdrop,
  Scene,
};
