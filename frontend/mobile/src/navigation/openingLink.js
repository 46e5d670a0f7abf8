import { Linking } from 'react-native';

// React Navigation waits only 150 ms for the link, which loses a widget's tap on a slow start.
const LINK_WAIT_MS = 2000;

function awaitInitialLink() {
  let timer;
  return Promise.race([
    Linking.getInitialURL(),
    new Promise(giveUp => (timer = setTimeout(giveUp, LINK_WAIT_MS))),
  ]).finally(() => clearTimeout(timer));
}

let early = null;

/** After a background launch, a tapped link comes as an event, and may do so before there are screens to hear it. */
export function listenForEarlyLink() {
  early = {
    url: null,
    listening: Linking.addEventListener('url', ({ url }) => (early.url = url)),
  };
}

export async function takeOpeningLink() {
  const initialLink = await awaitInitialLink();
  const link = early?.url ?? initialLink;
  early?.listening.remove();
  early = null;
  return link;
}
