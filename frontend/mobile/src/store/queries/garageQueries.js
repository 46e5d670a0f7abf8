import { loadGarage } from '@/services/garageService';
import { loadStoredStatus } from '@/services/storedStatusService';
import { addEndpoints } from '../records';

export const { useGarageQuery, useStoredStatusQuery } = addEndpoints(
  ({ query }) => ({
    garage: query(loadGarage, ['vehicle', 'settings', 'entitlement']),
    storedStatus: query(loadStoredStatus, [
      'latest_reading',
      'car_state',
      'read_pace',
    ]),
  }),
);
