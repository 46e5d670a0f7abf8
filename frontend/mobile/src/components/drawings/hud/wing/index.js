import build from './build';
import layouts from './layouts';
import palettes from './palettes';
import pose from './pose';
import Scene, { WingBackdrop as Backdrop } from './WingScene';

export default {
  name: 'Wing',
  fontFamily: 'Inter-Medium',
  fontRiseEm: 0,
  palettes,
  layouts,
  build,
  pose,
  Backdrop,
  Scene,
};
