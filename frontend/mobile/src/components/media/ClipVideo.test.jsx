import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import ClipVideo from './ClipVideo';

test('a video that is closed while it is asked for its position answers that it has none', async () => {
  const ref = createRef();
  const { unmount } = render(
    <ClipVideo ref={ref} source="file:///front.mp4" rate={1} />,
  );
  const player = ref.current;
  player.seek(12);
  expect(await player.position()).toBe(12);

  const position = player.position();
  unmount();
  expect(await position).toBeNull();
});
