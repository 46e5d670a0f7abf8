import {
  ELSEWHERE,
  sessionSchema,
  sessionValues,
} from '@/models/ledger/charging/chargingForms';
import { ownerDatabase as db } from '@/repositories/core/database';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { addSession, editSession } from '@/services/ledger/chargeLogService';
import { saveReading } from '@/services/status/readingService';
import { HOUR_MS } from '@/utils/time';
import { aReading, ownerScope as scope, VIN } from '@test/fixtures';

export const HERE = { lat: 52.5, lng: 13.4 };
export const HOME = {
  id: 'home',
  name: 'Home',
  type: 'home',
  ...HERE,
  radiusM: 100,
  pricePerKwh: 0.15,
  currency: 'USD',
};

export const at = hour => Date.UTC(2026, 2, 10) + hour * HOUR_MS;

/** A reading at home, of a car rated at 150 Wh/km. */
export const read = (hour, chargingState, kwh, rangeKm, others) =>
  saveReading(
    aReading(at(hour), {
      ...HERE,
      chargingState,
      chargerKw: 10,
      energyAddedKwh: kwh,
      rangeAddedKm: kwh / 0.15,
      rangeKm,
      ...others,
    }),
  );

export const sessions = () => chargeSessionRepository.forVehicle(db, VIN);

export const typeSession = values =>
  addSession(scope, {
    kwh: 20,
    startAtMs: at(1),
    endAtMs: at(2),
    geofenceId: ELSEWHERE,
    cost: null,
    currency: 'USD',
    ...values,
  });

export async function editStored(session, changes) {
  const shown = sessionSchema.cast(sessionValues(session, 'USD'));
  await editSession(scope, session.id, {
    values: { ...shown, ...changes },
    changes,
  });
}

export const editFirst = async changes =>
  editStored((await sessions())[0], changes);
