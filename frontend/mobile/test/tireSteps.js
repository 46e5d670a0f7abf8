// Steps for tests that take one car's tires through a list of pressures.
import { perWheel } from '@/models/status/reading';
import { ownerDatabase } from '@/repositories/core/database';
import { tireAlertRepository } from '@/repositories/tires/tireAlertRepository';
import { saveReading } from '@/services/status/readingService';
import {
  dismissTireAlerts,
  loadOpenTireAlerts,
} from '@/services/tires/tireAlertService';
import { DAY_MS } from '@/utils/time';
import { aReading, givenOwner, ownerScope, VIN } from './fixtures';
import { WEEK_START_MS } from './tireWeeks';

export const LEAKING_WEEK = [42, 41.6, 41.2, 40.7, 40.3, 39.9, 39.5];

/** The time of the last reading. */
export let nowMs;

export async function startOver() {
  nowMs = WEEK_START_MS;
  await ownerDatabase.erase();
  await givenOwner();
}

export const all = psi => perWheel(() => psi);

/** Saves a reading for each entry: the front left's pressure, or those of the wheels not at 42. */
export async function read(pressures, { everyMs = DAY_MS, ...changes } = {}) {
  for (const psi of pressures) {
    nowMs += everyMs;
    const tirePsi = {
      ...all(42),
      ...(typeof psi === 'number' ? { fl: psi } : psi),
    };
    await saveReading(aReading(nowMs, { tirePsi, ...changes }));
  }
  await new Promise(setImmediate);
}

export const steps = (count, valueAt) =>
  Array.from({ length: count }, (_, index) => valueAt(index / (count - 1)));
export const names = alerts =>
  alerts.map(({ wheel, kind }) => `${wheel} ${kind}`);
export const open = () => loadOpenTireAlerts(ownerScope);
export const everRaised = async () =>
  names(await tireAlertRepository.forVehicle(ownerDatabase, VIN));
export const dismissAll = async () =>
  dismissTireAlerts(ownerScope, await open());
