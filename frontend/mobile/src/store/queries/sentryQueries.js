import { loadClipEvent, loadClipFolder } from '@/services/sentryService';
import { addEndpoints, storedChanged } from '../records';

const READS = ['clipFolder'];

export const clipFolderChanged = () => storedChanged(READS);

export const { useClipFolderQuery, useClipEventQuery } = addEndpoints(
  ({ query }) => ({
    clipFolder: query(loadClipFolder, READS),
    clipEvent: query(loadClipEvent, READS),
  }),
);
