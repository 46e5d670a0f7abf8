export default [
  {
    name: 'Inspections',
    path: 'inspections',
    title: 'Inspections',
    load: () => import('./Inspections'),
  },
  {
    name: 'NewInspection',
    path: 'inspections/new',
    title: 'New inspection',
    load: () => import('./NewInspection'),
  },
  {
    name: 'Inspection',
    path: 'inspections/:reportId',
    title: 'Inspection',
    load: () => import('./Inspection'),
  },
  {
    name: 'EditInspection',
    path: 'inspections/:reportId/edit',
    title: 'Car details',
    load: () => import('./EditInspection'),
  },
  {
    name: 'InspectionSection',
    path: 'inspections/:reportId/sections/:sectionId',
    title: 'Inspection',
    load: () => import('./InspectionSection'),
  },
];
