export default [
  {
    name: 'Tires',
    path: 'tires',
    title: 'Cabin & Tires',
    load: () => import('./Tires'),
  },
  {
    name: 'Wrap',
    path: 'wrap',
    title: 'Custom wrap',
    load: () => import('./Wrap'),
  },
];
