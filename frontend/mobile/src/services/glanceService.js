import { glanceFrom } from '@/models/glance/glance';
import { loadAccount } from './accountService';
import { loadGarage } from './garageService';
import { loadStoredStatus } from './storedStatusService';
import { loadOpenTireAlerts } from './tireAlertService';

/** The stored things that the glance is made from. */
export const GLANCE_SOURCES = [
  'vehicle',
  'latest_reading',
  'car_state',
  'tire_alert',
  'settings',
  'entitlement',
  'account',
];

/** What widgets and watches show, from storage alone. */
export async function loadGlance() {
  const garage = await loadGarage();
  const [account, status, alerts] = await Promise.all([
    loadAccount(),
    loadStoredStatus(garage.scope),
    loadOpenTireAlerts(garage.scope),
  ]);
  return glanceFrom({ ...garage, ...status, account, alerts });
}
