export default [
  {
    name: 'Charging',
    path: 'charging',
    title: 'Charging',
    load: () => import('./Charging'),
    options: { namesCar: true },
  },
  {
    name: 'Session',
    path: 'charging/:id',
    title: 'Charging session',
    load: () => import('./Session'),
  },
  {
    name: 'SessionForm',
    path: 'session-form/:id?',
    title: 'Session details',
    load: () => import('./SessionForm'),
  },
  {
    name: 'PlaceForm',
    path: 'place-form/:id?',
    title: 'Charging place',
    load: () => import('./PlaceForm'),
  },
];
