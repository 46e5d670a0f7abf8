import { v7 as newId } from 'uuid';
import { reviseSession } from '@/models/ledger/charging/reviseSession';
import { isSameCharge, newSession } from '@/models/ledger/charging/session';
import { chargingTotals, rankStations } from '@/models/ledger/charging/totals';
import { databaseFor } from '@/repositories/core/database';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import { allowanceIn } from '@/services/garage/garageService';
import { loadSettings } from '@/services/settings/settingsService';
import { monthPeriod } from '@/utils/month';
import { findRecord, isMonthLocked, requireRecord } from './ledgerAccess';

/** A page of a month's sessions. The first also has the month's `totals`, unless the plan has `locked` the month. */
export async function loadSessionPage({ scope, month }, cursor) {
  if (await isMonthLocked(scope, month)) {
    return { items: [], nextCursor: null, locked: true };
  }
  const db = databaseFor(scope);
  const period = monthPeriod(month);
  return {
    ...(await sessions.pageBetween(db, scope.vehicleId, period, cursor)),
    totals: cursor
      ? null
      : chargingTotals(await sessions.sumsBetween(db, scope.vehicleId, period)),
  };
}

export const loadSession = ({ scope, id }) => findRecord(sessions, scope, id);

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

const typedSession = async (db, { vehicleId }, values) =>
  reviseSession(
    newSession({ id: newId(), vehicleId, source: 'manual' }),
    { values, changes: values },
    await geofenceRepository.all(db),
  );

/** The session from the car that a form for a new one seems to describe again, or null. */
export async function findRecordedTwin(scope, values) {
  const db = databaseFor(scope);
  const typed = await typedSession(db, scope, values);
  const nearby = await sessions.overlapping(db, typed);
  return (
    nearby.find(
      other => other.source !== 'manual' && isSameCharge(other, typed),
    ) ?? null
  );
}

export const addSession = (scope, values, replacedId) =>
  databaseFor(scope).commit(async db => [
    ...(replacedId ? [sessions.remove(replacedId)] : []),
    sessions.save(await typedSession(db, scope, values)),
  ]);

/** `form` is `{values, changes}`. */
export const editSession = (scope, id, form) =>
  databaseFor(scope).commit(async db => [
    sessions.save(
      reviseSession(
        await requireRecord(sessions, scope, id),
        form,
        await geofenceRepository.all(db),
      ),
    ),
  ]);

export const deleteSession = (scope, id) =>
  databaseFor(scope).commit(() => [sessions.remove(id)]);
