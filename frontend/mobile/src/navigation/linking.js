import { LINK_PREFIX } from '@/config/links';
import { takeOpeningLink } from './openingLink';
import { ABOVE_TABS, TABS } from './routes';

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
  getInitialURL: takeOpeningLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabs },
      ...pathsOf(ABOVE_TABS),
    },
  },
};
