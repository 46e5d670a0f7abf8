// Players that decode nothing, and move only when a test lets time pass.
import { useEffect, useImperativeHandle, useState } from 'react';
import { phoneState } from '../phoneState';

/** `open` holds a `{props, atS}` for each video on screen. */
export const videos = phoneState('videos', () => ({ open: new Set() }));

export function playVideosFor(seconds) {
  videos.open.forEach(video => {
    video.atS += video.props.paused ? 0 : seconds * video.props.rate;
  });
}

export default function Video({ ref, ...props }) {
  const [video] = useState({ atS: 0 });
  video.props = props;

  useImperativeHandle(ref, () => ({
    seek(seconds) {
      if (!Number.isFinite(seconds)) {
        throw new Error(`Specified time is not a number: '${seconds}'`);
      }
      video.atS = seconds;
    },
    // The question crosses to the main thread, and is dropped if the view has gone by then.
    getCurrentPosition: () =>
      new Promise(answer =>
        queueMicrotask(() => videos.open.has(video) && answer(video.atS)),
      ),
  }));

  useEffect(() => {
    videos.open.add(video);
    video.props.onLoad?.();
    return () => {
      videos.open.delete(video);
    };
  }, [video]);

  return null;
}
