import { useEffect, useRef } from 'react';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function takeFrame(video, { share, side }) {
  const { videoWidth, videoHeight } = video;
  const length = share * Math.min(videoWidth, videoHeight);
  const context = new OffscreenCanvas(side, side).getContext('2d', {
    willReadFrequently: true,
  });
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    video,
    (videoWidth - length) / 2,
    (videoHeight - length) / 2,
    length,
    length,
    0,
    0,
    side,
    side,
  );
  return context.getImageData(0, 0, side, side);
}

export default function FrameCamera({ frame, onReady, onFailure }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    const opening = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: 1280 } })
      .then(stream => {
        const [track] = stream.getTracks();
        track.onended = onFailure;
        video.srcObject = stream;
        return track;
      }, onFailure);
    return () => {
      opening.then(track => track?.stop());
    };
  }, [onFailure]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={({ target }) => onReady(() => takeFrame(target, frame))}
      style={FILL}
    />
  );
}
