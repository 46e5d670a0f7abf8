import { loadGarage, loadOwnVehicles } from '@/services/garageService';
import { prepareStorage } from '@/services/startupService';
import { loadStoredStatus } from '@/services/storedStatusService';
import { addEndpoints } from '../records';

export const {
  useGarageQuery,
  useOwnVehiclesQuery,
  useStorageQuery,
  useStoredStatusQuery,
} = addEndpoints(({ query }) => ({
  storage: query(prepareStorage, []),
  garage: query(loadGarage, ['vehicle', 'settings', 'entitlement']),
  ownVehicles: query(loadOwnVehicles, ['vehicle']),
  storedStatus: query(loadStoredStatus, [
    'latest_reading',
    'car_state',
    'read_pace',
  ]),
}));
