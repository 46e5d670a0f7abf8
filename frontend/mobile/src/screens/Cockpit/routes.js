export default [
  {
    name: 'Cockpit',
    path: 'cockpit',
    title: 'Cockpit',
    load: () => import('./Cockpit'),
    options: { headerShown: false },
  },
  {
    name: 'Requests',
    path: 'requests',
    title: 'Requests',
    load: () => import('./Requests'),
  },
];
