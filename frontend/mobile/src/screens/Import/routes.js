export default [
  {
    name: 'Import',
    path: 'import',
    title: 'Import history',
    load: () => import('./Import'),
  },
];
