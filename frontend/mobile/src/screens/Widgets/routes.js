export default [
  {
    name: 'Widgets',
    path: 'widgets',
    title: 'Widgets and watch',
    load: () => import('./Widgets'),
  },
];
