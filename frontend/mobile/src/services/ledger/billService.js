import { matchClaim } from '@/models/ledger/charging/overlaps';
import { newSession } from '@/models/ledger/charging/session';
import { derivedId } from '@/models/ledger/recorded';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { sessionsAround, sessionWrites } from './sessionWriteService';

const sessionFor = (
  vehicleId,
  { startAtMs, kwh, costMinor, currency, stationName },
) =>
  newSession({
    id: derivedId(vehicleId, 'bill', startAtMs),
    vehicleId,
    source: 'billed',
    startAtMs,
    endAtMs: startAtMs,
    kwh,
    costMinor,
    currency,
    costEdited: true,
    stationName,
    siteType: 'public',
    placedBy: 'owner',
  });

/** A bill with what the session that it matches knows besides: when it ended, and what the owner made of it. */
function completed({ bill, twin }, _, matches) {
  if (!twin) {
    return bill;
  }
  const { costEdited, costMinor, currency, source } = twin;
  return newSession({
    ...bill,
    // Several bills by the minute may be of one session, as after a false start.
    kwh:
      bill.kwh ??
      twin.kwh / matches.filter(other => other.twin === twin).length,
    statedKwh: source === 'manual' ? null : twin.statedKwh,
    ...(source !== 'gap' && {
      endAtMs: Math.max(bill.startAtMs, twin.endAtMs),
    }),
    ...(costEdited && { costMinor, currency }),
  });
}

/**
 * The statements that store bills `{startAtMs, kwh, costMinor, currency, stationName}`. Each stands in for the session
 * that it matches, or takes its share of an estimate. One with no `kwh` needs a match, and one already stored is skipped.
 */
export async function billWrites(db, vehicleId, bills) {
  const billed = bills.map(bill => sessionFor(vehicleId, bill));
  const around = await sessionsAround(db, billed);
  const storedIds = new Set(around.map(({ id }) => id));
  const others = around
    .filter(({ source }) => source !== 'billed')
    .map(session => ({ ...session, kwh: session.recordedKwh ?? session.kwh }));
  return sessionWrites(db, {
    added: billed
      .filter(({ id }) => !storedIds.has(id))
      .map(bill => ({ bill, twin: matchClaim(bill, others).twin }))
      .map(completed)
      .filter(({ kwh }) => kwh > 0),
  });
}

/** The statements that take stored bills back, as if they had never come. */
export async function billRemovalWrites(db, vehicleId, ids) {
  const wanted = new Set(ids);
  const bills = await sessions.bills(db, vehicleId);
  return sessionWrites(db, {
    removed: bills.filter(({ id }) => wanted.has(id)),
  });
}
