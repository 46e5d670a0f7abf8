import { freshenDemo } from '@/services/demoService';
import { loadGarage, loadOwnVehicles } from '@/services/garageService';
import { loadStoredStatus } from '@/services/storedStatusService';
import { addEndpoints } from '../records';

export const { useGarageQuery, useOwnVehiclesQuery, useStoredStatusQuery } =
  addEndpoints(({ query }) => ({
    garage: query(
      () => freshenDemo().then(loadGarage),
      ['vehicle', 'settings', 'entitlement'],
    ),
    ownVehicles: query(loadOwnVehicles, ['vehicle']),
    storedStatus: query(loadStoredStatus, [
      'latest_reading',
      'car_state',
      'read_pace',
    ]),
  }));
