import { Linking } from 'react-native';
import { LINK_PREFIX } from '@/config/links';
import { ABOVE_TABS, TABS } from './routes';

// React Navigation waits only 150 ms for the link, which loses a widget's tap on a slow start.
const LINK_WAIT_MS = 2000;

function awaitInitialLink() {
  let timer;
  return Promise.race([
    Linking.getInitialURL(),
    new Promise(giveUp => (timer = setTimeout(giveUp, LINK_WAIT_MS))),
  ]).finally(() => clearTimeout(timer));
}

const pathsOf = routes =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const tabs = Object.fromEntries(
  TABS.map(({ name, routes }) => [
    name,
    { initialRouteName: routes[0]?.name, screens: pathsOf(routes) },
  ]),
);

export const linking = {
  prefixes: [LINK_PREFIX],
  getInitialURL: awaitInitialLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabs },
      ...pathsOf(ABOVE_TABS),
    },
  },
};
