export default [
  {
    name: 'LampScanner',
    path: 'lamps',
    title: 'Lamp scanner',
    load: () => import('./LampScanner'),
  },
  {
    name: 'LampGallery',
    path: 'lamps/all',
    title: 'All lamps',
    load: () => import('./LampGallery'),
  },
  {
    name: 'Lamp',
    path: 'lamps/all/:lampId',
    title: 'Lamp',
    load: () => import('./Lamp'),
  },
];
