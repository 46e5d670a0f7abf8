import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/** A silent video that fills its parent. Its `ref` is the player that models/sentry/angle.js describes. */
export default function ClipVideo({ ref, source, rate, onFailure }) {
  const video = useRef(null);
  const stage = useRef('loading');
  const [running, setRunning] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      setRunning,
      seek(seconds) {
        stage.current = 'loaded';
        video.current?.seek(seconds);
      },
      async position() {
        if (stage.current === 'loaded' && video.current) {
          return video.current.getCurrentPosition().catch(() => null);
        }
        return stage.current === 'ended' ? Infinity : null;
      },
    }),
    [],
  );

  return (
    <Video
      ref={video}
      source={useMemo(() => ({ uri: source }), [source])}
      paused={!running}
      rate={rate}
      muted
      // On Android, each player that took the audio focus would pause the one before it.
      disableFocus
      mixWithOthers="mix"
      resizeMode="contain"
      onLoad={() => (stage.current = 'loaded')}
      onEnd={() => (stage.current = 'ended')}
      onError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
