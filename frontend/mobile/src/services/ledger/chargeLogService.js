import { v7 as newId } from 'uuid';
import { noteAnswer } from '@/models/ledger/charging/habit';
import { matchClaim } from '@/models/ledger/charging/overlaps';
import { rankStations } from '@/models/ledger/charging/ranking';
import { reviseSession } from '@/models/ledger/charging/reviseSession';
import {
  isPlaceInDoubt,
  moveTo,
  newSession,
  unplaced,
  withStatedKwh,
} from '@/models/ledger/charging/session';
import { chargingTotals } from '@/models/ledger/charging/totals';
import { priceRemainder } from '@/models/ledger/statement/savings';
import { shareIn } from '@/models/ledger/trips/origin';
import { databaseFor } from '@/repositories/core/database';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerCursorRepository as cursors } from '@/repositories/ledger/ledgerCursorRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { loadSettings } from '@/services/settings/settingsService';
import { subtotals } from '@/utils/money';
import { monthPeriod } from '@/utils/month';
import { findRecord, isMonthLocked, requireRecord } from './ledgerAccess';
import { loadUsualPrices } from './priceService';
import { sessionsAround, sessionWrites } from './sessionWriteService';

/** The sessions that count in a period, whole or in part, newest first. */
const loadSessionsIn = async (scope, period) =>
  (await sessions.reaching(databaseFor(scope), scope.vehicleId, period)).filter(
    session => shareIn(session, period) > 0,
  );

/**
 * A period's sessions as `items`, and their `totals`. `remainder` is the unpriced energy at the owner's usual price, and
 * `costs` includes it.
 */
export async function loadCharging(scope, period) {
  const [items, prices] = await Promise.all([
    loadSessionsIn(scope, period),
    loadUsualPrices(scope),
  ]);
  const totals = chargingTotals(items, period);
  const remainder = priceRemainder(totals.unpricedKwh, prices.away);
  const costs = subtotals([...totals.costs, remainder]);
  return { items, totals, prices, remainder, costs };
}

/** The same for a month, unless the plan has `locked` it. */
export const loadSessionPage = async ({ scope, month }) =>
  (await isMonthLocked(scope, month))
    ? { items: [], locked: true }
    : loadCharging(scope, monthPeriod(month));

/** Null for a session that is gone, or that another stands in for. */
export async function loadSession({ scope, id }) {
  const session = await findRecord(sessions, scope, id);
  return session?.kwh > 0 ? session : null;
}

/** Null on a plan without the ranking. */
export async function loadStationRanking(scope) {
  if (!(await allowanceIn(scope)).stationRanking) {
    return null;
  }
  const db = databaseFor(scope);
  const [lines, geofences, { currency }] = await Promise.all([
    ledgerTotalRepository.of(db, scope.vehicleId, sessions),
    geofenceRepository.all(db),
    loadSettings(),
  ]);
  return rankStations(lines, geofences, currency);
}

const typedSession = async (
  db,
  { vehicleId },
  { separate = false, ...values },
) =>
  reviseSession(
    newSession({
      id: newId(),
      vehicleId,
      source: 'manual',
      kwh: values.kwh,
      separate,
    }),
    { values, changes: values },
    await geofenceRepository.all(db),
  );

async function twinOf(db, typed) {
  const around = await sessionsAround(db, [typed]);
  return matchClaim(
    typed,
    around.filter(({ source }) => source !== 'manual'),
  ).twin;
}

/** The session from the car or a bill that a form for a new one seems to describe again, or null. */
export async function findRecordedTwin(scope, values) {
  const db = databaseFor(scope);
  return twinOf(db, await typedSession(db, scope, values));
}

/** Gives the new session's id. It stands in for its twin from the car, unless `values` say that it is `separate`. */
export async function addSession(scope, values) {
  const db = databaseFor(scope);
  const typed = await typedSession(db, scope, values);
  await db.commit(() => sessionWrites(db, { added: [typed] }));
  return typed.id;
}

/** `form` is `{values, changes}`. */
export const editSession = (scope, id, form) =>
  databaseFor(scope).commit(async db => {
    const session = await requireRecord(sessions, scope, id);
    return sessionWrites(db, {
      before: [session],
      added: [reviseSession(session, form, await geofenceRepository.all(db))],
    });
  });

export const deleteSession = (scope, id) =>
  databaseFor(scope).commit(async db => {
    const session = await requireRecord(sessions, scope, id);
    return sessionWrites(
      db,
      session.source === 'manual'
        ? { removed: [session] }
        : { added: [withStatedKwh(session, 0)] },
    );
  });

async function habitWrites(db, vehicleId, atHome, count) {
  const cursor = await cursors.forVehicle(db, vehicleId);
  if (!cursor?.charging) {
    return [];
  }
  noteAnswer(cursor.charging.habit, atHome, count);
  return [cursors.save(cursor)];
}

/**
 * The owner's word that a month's sessions of uncertain place were all at one `home` or, with null, all away from home.
 * Later guesses learn from it.
 */
export const confirmPlace = (scope, month, home) =>
  databaseFor(scope).commit(async db => {
    const added = (await loadSessionsIn(scope, monthPeriod(month)))
      .filter(isPlaceInDoubt)
      .map(session => ({
        ...(home
          ? moveTo(session, home)
          : { ...session, ...unplaced(session) }),
        placedBy: 'owner',
      }));
    return [
      ...(await sessionWrites(db, { added })),
      ...(await habitWrites(db, scope.vehicleId, home !== null, added.length)),
    ];
  });
