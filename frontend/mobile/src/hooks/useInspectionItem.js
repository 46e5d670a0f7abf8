import { useState } from 'react';
import { openSystemSettings } from '@/device/permissions';
import { attachPhoto } from '@/services/inspectionPhotoService';
import { markItem, saveNote } from '@/services/inspectionService';
import { useInspectionPhotoQuery } from '@/store/queries/inspectionQueries';
import useAction from './useAction';

/** One item's actions. Each saves at once and keeps its own error. */
export default function useInspectionItem(reportId, { itemNo, photoName }) {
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
