export default [
  {
    name: 'Settings',
    path: 'settings',
    title: 'Settings',
    load: () => import('./Settings'),
  },
  {
    name: 'Vehicle',
    path: 'settings/car/:id',
    title: 'Car',
    load: () => import('./Vehicle'),
  },
  // The picker again, in this tab's stack, so that going back leads to Settings.
  {
    name: 'SettingsWrap',
    path: 'settings/wrap',
    title: 'Custom wrap',
    load: () => import('../Tires/Wrap'),
  },
  {
    name: 'Units',
    path: 'units',
    title: 'Units',
    load: () => import('./Units'),
  },
  {
    name: 'Currency',
    path: 'currency',
    title: 'Currency',
    load: () => import('./Currency'),
  },
  {
    name: 'CsvExport',
    path: 'export',
    title: 'CSV export',
    load: () => import('./CsvExport'),
  },
  {
    name: 'Backup',
    path: 'backup',
    title: 'Backup and restore',
    load: () => import('./Backup'),
  },
  {
    name: 'ProblemLog',
    path: 'log',
    title: 'Problem log',
    load: () => import('./ProblemLog'),
  },
  {
    name: 'About',
    path: 'about',
    title: 'About',
    load: () => import('./About'),
  },
];
