export default [
  {
    name: 'Cockpit',
    path: 'cockpit',
    title: 'Cockpit',
    load: () => import('./Cockpit'),
    options: { headerShown: false },
  },
  {
    name: 'Requests',
    path: 'requests',
    title: 'Sleep and requests',
    load: () => import('./requests/Requests'),
  },
  {
    name: 'CarPosition',
    path: 'position',
    title: 'Find the car',
    load: () => import('./CarPosition'),
  },
  {
    name: 'HomeForm',
    path: 'home-form',
    title: 'Home',
    load: () => import('./firstSteps/HomeForm'),
  },
];
