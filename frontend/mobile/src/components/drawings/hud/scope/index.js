import build from './build';
import inks from './inks';
import layouts from './layouts';
import pose from './pose';
import Scene from './ScopeScene';

export default {
  name: 'G-Scope',
  fontFamily: 'Inter-Medium',
  inks,
  layouts,
  build,
  pose,
  Scene,
};
