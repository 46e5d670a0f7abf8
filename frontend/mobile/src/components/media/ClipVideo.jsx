import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

// Android would read 50 s of each clip into the Java heap, which four clips all but fill.
const bufferConfig = {
  minBufferMs: 3000,
  maxBufferMs: 6000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 1000,
};

/** A silent video that fills its parent. Its `ref` is the player that models/sentry/angle.js describes. */
export default function ClipVideo({ ref, source, rate, onFailure }) {
  const video = useRef(null);
  const stage = useRef('loading');
  const [running, setRunning] = useState(false);
  const giveUpReading = useRef(null);

  // The library never answers for a view that has gone, and playback waits for every answer.
  useEffect(() => () => giveUpReading.current?.(), []);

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
          return new Promise(answer => {
            giveUpReading.current = () => answer(null);
            video.current
              .getCurrentPosition()
              .then(answer, giveUpReading.current);
          });
        }
        return stage.current === 'ended' ? Infinity : null;
      },
    }),
    [],
  );

  return (
    <Video
      ref={video}
      source={useMemo(() => ({ uri: source, bufferConfig }), [source])}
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
