import { totalG } from '@/models/hud/speed/forces';
import build from './build';
import layouts from './layouts';
import palettes from './palettes';
import pose from './pose';
import Scene, { ScopeBackdrop as Backdrop } from './ScopeScene';

export default {
  name: 'G-Scope',
  fontFamily: 'Inter-Medium',
  fontRiseEm: 0,
  palettes,
  describe: ({ heldForce, peakForce }) =>
    `${totalG(heldForce).toFixed(2)} g, peak ${totalG(peakForce).toFixed(2)} g`,
  layouts,
  build,
  pose,
  Backdrop,
  Scene,
};
