export default [
  {
    name: 'Welcome',
    path: 'welcome',
    title: 'EV Telemetry',
    load: () => import('./Welcome'),
    options: { headerShown: false },
  },
  {
    name: 'Connect',
    path: 'connect',
    title: 'Connect car',
    load: () => import('./Connect'),
  },
];
