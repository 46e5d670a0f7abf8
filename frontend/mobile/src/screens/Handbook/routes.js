export default [
  {
    name: 'Handbook',
    path: 'handbook',
    title: 'Handbook',
    load: () => import('./Handbook'),
  },
  {
    name: 'HandbookSection',
    path: 'handbook/sections/:sectionId',
    title: 'Handbook',
    load: () => import('./HandbookSection'),
  },
  {
    name: 'Guide',
    path: 'handbook/:guideId',
    title: 'Guide',
    load: () => import('./Guide'),
  },
];
