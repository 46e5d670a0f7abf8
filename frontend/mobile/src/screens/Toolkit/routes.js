export default [
  {
    name: 'Toolkit',
    path: 'toolkit',
    title: 'Toolkit',
    load: () => import('./Toolkit'),
  },
];
