export default [
  {
    name: 'Launch',
    path: 'launch',
    title: 'Launch timer',
    load: () => import('./Launch'),
  },
  {
    name: 'LaunchRun',
    path: 'launch/:runId',
    title: 'Launch run',
    load: () => import('./LaunchRun'),
  },
];
