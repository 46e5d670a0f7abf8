import { max, min } from 'd3-array';
import { measureKwhPerRangeKm } from '@/models/history/capacity';
import {
  cursorOf,
  enterReading,
  openBook,
  recordsIn,
} from '@/models/ledger/fold';
import {
  isFromCar,
  recordedEnd,
  recordedStart,
} from '@/models/ledger/recorded';
import { dropImpossibleValues } from '@/models/status/reading';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerSnapshotRepository as snapshots } from '@/repositories/ledger/ledgerSnapshotRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { ALL_TIME } from '@/utils/month';

async function carRecordsIn(db, vehicleId, { fromMs, untilMs }) {
  const span = { vehicleId, startAtMs: fromMs, endAtMs: untilMs };
  const [trips, sessions] = await Promise.all(
    [tripRepository, chargeSessionRepository].map(async repository =>
      (await repository.overlapping(db, span)).filter(
        record =>
          isFromCar(record) &&
          recordedEnd(record) > fromMs &&
          (recordedStart(record) < untilMs || recordedEnd(record) === untilMs),
      ),
    ),
  );
  return { trips, sessions };
}

const BACKWARDS = {
  snapshotFrom: snapshots.lastTimeUpTo,
  pastAll: records => min(records, recordedStart),
  step: -1,
  endMs: ALL_TIME.fromMs,
};
const FORWARDS = {
  snapshotFrom: snapshots.firstTimeFrom,
  pastAll: records => max(records, recordedEnd),
  step: 1,
  endMs: ALL_TIME.untilMs,
};

/** The time of the nearest snapshot in a direction that no record lies across. From the outermost one on, that end of time. */
async function cleanCut(db, vehicleId, ms, direction) {
  const { snapshotFrom, pastAll, step, endMs } = direction;
  const cutMs = await snapshotFrom(db, vehicleId, ms);
  if (
    cutMs === null ||
    (await snapshotFrom(db, vehicleId, cutMs + step)) === null
  ) {
    return endMs;
  }
  const { trips, sessions } = await carRecordsIn(db, vehicleId, {
    fromMs: cutMs,
    untilMs: cutMs,
  });
  const across = [...trips, ...sessions];
  return across.length === 0
    ? cutMs
    : cleanCut(db, vehicleId, pastAll(across), direction);
}

/** The latest reading as the car gave it, without what was carried over from earlier ones. */
async function lastReported(db, vehicleId) {
  const latest = await latestReadingRepository.forVehicle(db, vehicleId);
  Object.keys(latest?.carriedFromMs ?? {}).forEach(
    field => (latest[field] = null),
  );
  return latest && dropImpossibleValues(latest);
}

async function openBookAt(db, vehicleId, ms) {
  const [geofences, earlier, charged] = await Promise.all([
    geofenceRepository.all(db),
    snapshots.pageUpTo(db, vehicleId, ms),
    snapshots.firstWithCharge(db, vehicleId),
  ]);
  const kwhPerRangeKm = charged && measureKwhPerRangeKm(charged);
  const book = openBook({ vehicleId, geofences, cursor: { kwhPerRangeKm } });
  // These teach the car's ways. Their trips and sessions are stored already.
  earlier.forEach(snapshot => enterReading(book, snapshot));
  book.trips.clear();
  book.sessions.clear();
  return book;
}

/**
 * Puts a car's snapshots in a period, and as many around it as that takes, through the rules again. Gives the `stored`
 * and the `fresh` trips and sessions of that time. If it `reachesEnd`, `cursor` is where live readings go on, or null.
 */
export async function foldSnapshots(db, vehicleId, period, fillIn) {
  const fromMs = await cleanCut(db, vehicleId, period.fromMs - 1, BACKWARDS);
  const untilMs = await cleanCut(db, vehicleId, period.untilMs + 1, FORWARDS);
  const reachesEnd = untilMs === ALL_TIME.untilMs;
  const book = await openBookAt(db, vehicleId, fromMs);

  let doneUpToMs = fromMs;
  async function enter(page) {
    doneUpToMs = page.at(-1).takenAtMs;
    for (const reading of await fillIn(page)) {
      enterReading(book, reading);
    }
  }
  const nextPage = () =>
    snapshots.pageAfter(db, vehicleId, doneUpToMs, untilMs);
  for (let page = await nextPage(); page.length > 0; page = await nextPage()) {
    await enter(page);
  }
  const latest = reachesEnd ? await lastReported(db, vehicleId) : null;
  if (latest?.takenAtMs > doneUpToMs) {
    await enter([latest]);
  }

  return {
    stored: await carRecordsIn(db, vehicleId, { fromMs, untilMs }),
    fresh: recordsIn(book),
    reachesEnd,
    cursor: book.lastSeen && cursorOf(book),
  };
}
