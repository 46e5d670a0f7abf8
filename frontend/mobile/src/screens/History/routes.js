export default [
  {
    name: 'History',
    path: 'history',
    title: 'History',
    load: () => import('./History'),
  },
  {
    name: 'Snapshots',
    path: 'snapshots',
    title: 'Snapshots',
    load: () => import('./Snapshots'),
  },
  {
    name: 'BatteryHealth',
    path: 'battery',
    title: 'Battery health',
    load: () => import('./BatteryHealth'),
  },
  {
    name: 'NewRange',
    path: 'new-range',
    title: 'Range when new',
    load: () => import('./NewRange'),
  },
];
