export default [
  {
    name: 'Trips',
    path: 'trips',
    title: 'Trips',
    load: () => import('./Trips'),
    options: { namesCar: true },
  },
  {
    name: 'Trip',
    path: 'trips/:id',
    title: 'Trip',
    load: () => import('./Trip'),
  },
  {
    name: 'TripForm',
    path: 'trip-form/:id?',
    title: 'Trip details',
    load: () => import('./TripForm'),
  },
];
