import Video from 'react-native-video';
import chime from '@/assets/sounds/chime.wav';
import { logError } from '@/utils/errors';

const source = { uri: chime };

/** Sounds once when mounted, over any music and without pausing it. */
export default function Chime() {
  return (
    <Video
      source={source}
      disableFocus
      mixWithOthers="mix"
      ignoreSilentSwitch="ignore"
      onError={logError}
    />
  );
}
