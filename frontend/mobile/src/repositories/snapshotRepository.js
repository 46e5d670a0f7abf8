import { WHEELS } from '@/models/status/reading';
import { defineTable } from './table';

const table = defineTable('snapshot', {
  columns: [
    'vehicleId',
    'takenAtMs',
    'carState',
    'rangeKm',
    'socPct',
    'shownSocPct',
    'usableSocPct',
    'batteryCapKwhEst',
    'chargingState',
    'chargerKw',
    'chargeLimitPct',
    'minutesToLimit',
    'energyAddedKwh',
    'rangeAddedKm',
    'fastCharger',
    'cabinC',
    'outsideC',
    'climateOn',
    'locked',
    'sentryOn',
    'odometerKm',
    'gear',
    'lat',
    'lng',
    ...WHEELS.map(wheel => `${wheel}Psi`),
    ...WHEELS.map(wheel => `${wheel}SeenAtMs`),
  ],
  booleans: ['fastCharger', 'climateOn', 'locked', 'sentryOn'],
});

function flattenTires(reading) {
  const flat = { ...reading };
  for (const wheel of WHEELS) {
    flat[`${wheel}Psi`] = reading.tirePsi[wheel];
    flat[`${wheel}SeenAtMs`] = reading.tireSeenAtMs[wheel];
  }
  return flat;
}

function fromRow(row) {
  const {
    flPsi,
    frPsi,
    rlPsi,
    rrPsi,
    flSeenAtMs,
    frSeenAtMs,
    rlSeenAtMs,
    rrSeenAtMs,
    ...rest
  } = table.fromRow(row);
  return {
    ...rest,
    tirePsi: { fl: flPsi, fr: frPsi, rl: rlPsi, rr: rrPsi },
    tireSeenAtMs: {
      fl: flSeenAtMs,
      fr: frSeenAtMs,
      rl: rlSeenAtMs,
      rr: rrSeenAtMs,
    },
  };
}

export const snapshotRepository = {
  ...table,
  fromRow,
  save: reading => table.save(flattenTires(reading)),
  saveAll: readings => table.saveAll(readings.map(flattenTires)),

  /** Newest first, from `sinceMs` up to but not including `beforeMs`. */
  async page(
    db,
    vehicleId,
    { sinceMs = 0, beforeMs = Number.MAX_SAFE_INTEGER, limit },
  ) {
    const rows = await db.query(
      `SELECT * FROM snapshot WHERE vehicleId = ? AND takenAtMs >= ? AND takenAtMs < ?
       ORDER BY takenAtMs DESC LIMIT ?`,
      [vehicleId, sinceMs, beforeMs, limit],
    );
    return rows.map(fromRow);
  },

  /** Oldest first, with only the fields that say what the battery held and why that changed. */
  async batteryTrail(db, vehicleId, sinceMs) {
    const rows = await db.query(
      `SELECT takenAtMs, rangeKm, socPct, shownSocPct, usableSocPct, chargingState,
         energyAddedKwh, odometerKm, gear, ${table.booleans.join(', ')}
       FROM snapshot WHERE vehicleId = ? AND takenAtMs >= ? ORDER BY takenAtMs`,
      [vehicleId, sinceMs],
    );
    return rows.map(table.fromRow);
  },
};
