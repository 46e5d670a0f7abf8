import {
  billsOf,
  feeFromRow,
  fingerprintOf,
  notAmong,
} from '@/models/import/bills';
import { ownerDatabase as db } from '@/repositories/core/database';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { billWrites } from '@/services/ledger/billService';
import { eachStagedDay } from './stagedDaysService';

/** Stores the bills in one car's charging histories that are not stored yet. */
export async function importBills(job, vehicleId, sources) {
  const { currency } = job.answers;
  const fees = [];
  const mistimedCount = await eachStagedDay(job, sources, {
    takeRow: ({ layout }, row, atMs) =>
      fees.push(feeFromRow(row, atMs, layout, currency)),
  });
  const known = await sessions.bills(db, vehicleId);
  const bills = notAmong(known, billsOf(fees, currency));
  await job.write(await billWrites(db, vehicleId, bills));
  const added = notAmong(known, await sessions.bills(db, vehicleId));
  return {
    fingerprints: added.map(fingerprintOf),
    mistimedCount,
    unmatchedCount: notAmong(added, bills).filter(({ kwh }) => !kwh).length,
  };
}
