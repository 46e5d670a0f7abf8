import { ownerDatabase as db } from '@/repositories/core/database';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { tireAlertRepository } from '@/repositories/tires/tireAlertRepository';
import { loadPeriodTotals } from '@/services/ledger/statementService';
import { fromMinor } from '@/utils/money';
import { ALL_TIME } from '@/utils/month';
import { asChargeSession, asSnapshot, asTireAlert, asTrip } from './records';

const rounded = value => Number(value.toFixed(3));

/** The statement's figures over all time. The cost is null while some energy has no price, or in several currencies. */
async function totalsOf(vehicleId) {
  const { distanceKm, charging, remainder, evCosts } = await loadPeriodTotals(
    { vehicleId, isDemo: false },
    ALL_TIME,
  );
  const [{ minor, currency } = { minor: 0 }, ...others] = evCosts;
  return {
    distanceKm: rounded(distanceKm),
    kwh: rounded(charging.kwh),
    cost:
      remainder.needsPrice || others.length > 0
        ? null
        : fromMinor(minor, currency),
  };
}

/** All that is stored of a car, as the replay commands print it. */
export async function reportOf(vehicleId) {
  const all = repository => repository.forVehicle(db, vehicleId);
  const latest = await all(latestReadingRepository);
  const snapshots = await snapshotRepository.page(db, vehicleId, { limit: -1 });
  return {
    latest: latest && asSnapshot(latest),
    snapshots: snapshots.reverse().map(asSnapshot),
    tireAlerts: (await all(tireAlertRepository)).map(asTireAlert),
    trips: (await all(tripRepository)).map(asTrip),
    chargeSessions: (await all(chargeSessionRepository)).map(asChargeSession),
    totals: await totalsOf(vehicleId),
  };
}
