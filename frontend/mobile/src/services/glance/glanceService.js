import { clock } from '@/device/clock';
import { glanceFrom } from '@/models/glance/glance';
import { storedThings } from '@/models/storage/tables';
import { loadAccount } from '@/services/account/accountService';
import { loadGarage } from '@/services/garage/garageService';
import {
  loadOutlookFacts,
  OUTLOOK_SOURCES,
} from '@/services/outlook/outlookService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { loadOpenTireAlerts } from '@/services/tires/tireAlertService';

/** The stored things that the glance is made from. */
export const GLANCE_SOURCES = storedThings([
  'vehicle',
  ...OUTLOOK_SOURCES,
  'tire_alert',
  'settings',
  'entitlement',
  'account',
]);

/** What widgets and watches show, from storage alone. */
export async function loadGlance() {
  const garage = await loadGarage();
  const [account, { state }, outlookFacts, alerts] = await Promise.all([
    loadAccount(),
    loadStoredStatus(garage.scope),
    loadOutlookFacts(garage.scope),
    loadOpenTireAlerts(garage.scope),
  ]);
  return glanceFrom({
    ...garage,
    account,
    state,
    outlookFacts,
    alerts,
    nowMs: clock.now(),
  });
}
