import { useState } from 'react';
import { openSystemSettings } from '@/device/permissions';
import { exportInspection } from '@/services/inspection/inspectionExportService';
import {
  attachPhoto,
  loadPhotoUri,
} from '@/services/inspection/inspectionPhotoService';
import {
  deleteInspection,
  editInspection,
  listInspections,
  loadInspection,
  markItem,
  passUnchecked,
  saveNote,
  startInspection,
} from '@/services/inspection/inspectionService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';

const TABLES = ['inspection_report', 'inspection_item'];

const useInspectionsQuery = defineQuery('inspections', listInspections, TABLES);
const useInspectionQuery = defineQuery('inspection', loadInspection, TABLES);
const useInspectionPhotoQuery = defineQuery('inspectionPhoto', loadPhotoUri, [
  'inspection_report',
]);

export function useInspections() {
  return { query: useInspectionsQuery(), start: startInspection };
}

export function useInspection(reportId) {
  return {
    query: useInspectionQuery(reportId),
    edit: details => editInspection(reportId, details),
    passRest: useAction(sectionId => passUnchecked(reportId, sectionId)),
    exportPdf: useAction(() => exportInspection(reportId)),
    remove: () => deleteInspection(reportId),
  };
}

/** One item's actions. Each saves at once and keeps its own error. */
export function useInspectionItem(reportId, { itemNo, photoName }) {
  const itemKey = { reportId, itemNo };
  const [cameraDenied, setCameraDenied] = useState(false);

  return {
    mark: useAction(status => markItem(itemKey, { status })),
    writeNote: useAction(typed => saveNote(itemKey, typed)),
    photo: {
      query: useInspectionPhotoQuery(photoName, { skip: !photoName }),
      attach: useAction(async source => {
        const outcome = await attachPhoto(itemKey, source);
        setCameraDenied(outcome === 'cameraDenied');
      }),
      remove: useAction(() => markItem(itemKey, { photoName: null })),
      cameraDenied,
      openSettings: openSystemSettings,
    },
  };
}
