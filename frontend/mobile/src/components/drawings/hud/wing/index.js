import build from './build';
import layouts from './layouts';
import pose from './pose';
import Scene from './WingScene';

export default {
  name: 'Wing',
  fontFamily: 'Inter-Regular',
  inks: { accent: '#86E3BC', figure: '#E4F5EC', quiet: '#869A90' },
  layouts,
  build,
  pose,
  Scene,
};
