import { loadClipEvent, loadClipFolder } from '@/services/sentryService';
import { addEndpoints } from '../records';

export const { useClipFolderQuery, useClipEventQuery } = addEndpoints(
  ({ query }) => ({
    clipFolder: query(loadClipFolder, []),
    clipEvent: query(loadClipEvent, []),
  }),
);
