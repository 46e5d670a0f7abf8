import { useState } from 'react';
import Video from 'react-native-video';
import chime from '@/assets/sounds/chime.wav';
import { logError } from '@/utils/errors';

const source = { uri: chime };

/** Sounds once when mounted, over any music and without pausing it. */
export default function Chime() {
  // A player holds iOS's audio session for as long as it is mounted.
  const [hasEnded, setHasEnded] = useState(false);
  return (
    !hasEnded && (
      <Video
        source={source}
        disableFocus
        mixWithOthers="mix"
        ignoreSilentSwitch="ignore"
        onEnd={() => setHasEnded(true)}
        onError={logError}
      />
    )
  );
}
