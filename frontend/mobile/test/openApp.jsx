import { setTimeout as sleep } from 'node:timers/promises';
import {
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '@/config/links';
import App from '../App';

// A screen's first import compiles it, which is slow on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

// The whole app runs, so storage and the navigators finish work between a test's steps, where no `act` can reach.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// RTK Query keeps a 500 ms timer after the last screen closes, and Jest waits no longer than that for a worker to exit.
afterAll(() => sleep(500));

export const button = name => screen.findByRole('button', { name });
export const radio = name => screen.findByRole('radio', { name });

export const seeText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
export const seeLabel = async label =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

/** Waits until `find()` gives nothing. An `expect` on the element would spend seconds printing it at each try. */
export const untilGone = find =>
  waitFor(() => expect(Boolean(find())).toBe(false));

/** Starts the whole app, as a tap on a link to `path` would. */
export async function openApp(path = '') {
  Linking.getInitialURL.mockReturnValue(Promise.resolve(LINK_PREFIX + path));
  render(<App />);
  await untilGone(() => screen.queryAllByLabelText('Loading')[0]);
  return userEvent.setup();
}

export function restartApp(path) {
  screen.unmount();
  return openApp(path);
}
