import { useEffect, useImperativeHandle, useRef } from 'react';
import { logError } from '@/utils/errors';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

const playerOf = video => ({
  // A pause rejects a play that has not begun. Real failures arrive as the error event.
  setRunning: running =>
    running ? video.play().catch(logError) : video.pause(),
  seek(seconds) {
    video.currentTime = seconds;
  },
  async position() {
    if (video.ended) {
      return Infinity;
    }
    return video.seeking || video.readyState < video.HAVE_CURRENT_DATA
      ? null
      : video.currentTime;
  },
});

export default function ClipVideo({ ref, source, rate, onFailure }) {
  const videoRef = useRef(null);

  useImperativeHandle(ref, () => playerOf(videoRef.current), []);

  useEffect(() => {
    const video = videoRef.current;
    const url = URL.createObjectURL(source);
    video.src = url;
    return () => {
      // Frees the decoder now, not when the element is collected.
      video.removeAttribute('src');
      video.load();
      URL.revokeObjectURL(url);
    };
  }, [source]);

  useEffect(() => {
    videoRef.current.playbackRate = rate;
  }, [source, rate]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      preload="auto"
      onError={onFailure}
      style={FILL}
    />
  );
}
