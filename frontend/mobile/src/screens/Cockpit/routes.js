export default [
  {
    name: 'Cockpit',
    path: 'cockpit',
    title: 'Cockpit',
    load: () => import('./Cockpit'),
    options: { headerShown: false },
  },
];
