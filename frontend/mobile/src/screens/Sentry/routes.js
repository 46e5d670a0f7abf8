export default [
  {
    name: 'Sentry',
    path: 'sentry',
    title: 'Sentry viewer',
    load: () => import('./Sentry'),
  },
  {
    name: 'SentryEvent',
    path: 'sentry/:eventId',
    title: 'Event',
    load: () => import('./SentryEvent'),
  },
];
