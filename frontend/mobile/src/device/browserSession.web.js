import { UserFacingError } from '@/utils/errors';
import { clock } from './clock';

const CLOSED_POLL_MS = 250;

export async function openBrowserSession(url) {
  const popup = window.open(url, 'sign-in', 'popup,width=440,height=720');
  if (!popup) {
    throw new UserFacingError(
      'The browser blocked the sign-in window. Allow pop-ups for this page and try again.',
    );
  }
  // signed-in.html posts its address here.
  const channel = new BroadcastChannel('sign-in');
  const returned = new Promise(resolve => {
    channel.onmessage = ({ data }) => resolve(data);
  });
  async function closed() {
    while (!popup.closed) {
      await clock.sleep(CLOSED_POLL_MS);
    }
    return null;
  }
  const returnUrl = await Promise.race([returned, closed()]);
  channel.close();
  popup.close();
  return returnUrl;
}
