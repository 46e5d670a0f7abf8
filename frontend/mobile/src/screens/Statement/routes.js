export default [
  {
    name: 'Statement',
    path: 'statement',
    title: 'Monthly statement',
    load: () => import('./Statement'),
  },
  {
    name: 'Comparison',
    path: 'statement/comparison',
    title: 'Gasoline comparison',
    load: () => import('./Comparison'),
  },
  {
    name: 'AwayPrice',
    path: 'statement/away-price',
    title: 'Price away from home',
    load: () => import('./AwayPrice'),
  },
];
