import {
  atEarlierTariff,
  reconcile,
  SESSIONS,
  TRIPS,
} from '@/models/ledger/reconcile';
import { reconcileVersion1 } from '@/models/ledger/version1';
import { ownerDatabase } from '@/repositories/core/database';
import { ledgerCursorRepository as cursors } from '@/repositories/ledger/ledgerCursorRepository';
import { logError } from '@/utils/errors';
import { ALL_TIME } from '@/utils/month';
import { sessionsAround, sessionWrites } from './sessionWriteService';
import { foldSnapshots } from './snapshotFoldService';
import { tripWrites } from './tripWriteService';

const asStored = page => page;

function cursorWrite(vehicleId, cursor, { trips, sessions }) {
  if (!cursor) {
    return cursors.removeFor(vehicleId);
  }
  const { odometer, charging } = cursor;
  const storedId = ({ storedIds }, id) => storedIds.get(id) ?? id;
  charging.plugIn.sessionId = storedId(sessions, charging.plugIn.sessionId);
  if (odometer) {
    odometer.tripId = storedId(trips, odometer.tripId);
  }
  return cursors.save(cursor);
}

const changeOf = ({ removed, kept, added }) => ({
  removed,
  added: [...kept, ...added],
});

const reconciledWrites = async (db, vehicleId, folded, reconciled) => [
  ...(await tripWrites(db, changeOf(reconciled.trips))),
  ...(await sessionWrites(db, changeOf(reconciled.sessions))),
  ...(folded.reachesEnd
    ? [cursorWrite(vehicleId, folded.cursor, reconciled)]
    : []),
];

/**
 * The statements that bring a car's trips and sessions in line with its snapshots, after some were added or removed in
 * a period. `fillIn` may give each page of snapshots back with the readings between them.
 */
export async function rederiveWrites(db, vehicleId, period, fillIn = asStored) {
  const folded = await foldSnapshots(db, vehicleId, period, fillIn);
  const { stored, fresh } = folded;
  const sessions = reconcile(stored.sessions, fresh.sessions, SESSIONS);
  sessions.added = sessions.added.map(session =>
    atEarlierTariff(session, stored.sessions),
  );
  return reconciledWrites(db, vehicleId, folded, {
    trips: reconcile(stored.trips, fresh.trips, TRIPS),
    sessions,
  });
}

async function balancingWrites(db, { vehicleId, odometer }) {
  const folded = await foldSnapshots(db, vehicleId, ALL_TIME, asStored);
  const around = await sessionsAround(db, folded.fresh.sessions);
  const reconciled = reconcileVersion1(folded, {
    typed: around.filter(({ source }) => source === 'manual'),
    doneUpToMs: odometer?.atMs ?? Infinity,
  });
  return reconciledWrites(db, vehicleId, folded, reconciled);
}

/** Adds the charging that version 1 left out. A car for which that fails starts afresh with its next reading. */
export async function balanceOldHistory() {
  for (const cursor of await cursors.unbalanced(ownerDatabase)) {
    await ownerDatabase.commit(db =>
      balancingWrites(db, cursor).catch(error => {
        logError(error);
        return [cursors.removeFor(cursor.vehicleId)];
      }),
    );
  }
}
