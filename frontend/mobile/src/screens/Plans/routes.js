export default [
  {
    name: 'Plans',
    path: 'plans',
    title: 'Plans',
    load: () => import('./Plans'),
  },
];
