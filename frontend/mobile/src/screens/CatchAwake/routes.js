export default [
  {
    name: 'CatchAwake',
    path: 'catch-awake',
    title: 'Catch it awake',
    load: () => import('./CatchAwake'),
  },
];
