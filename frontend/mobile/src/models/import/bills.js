import { groups, sort, sum } from 'd3-array';
import { toMinor } from '@/utils/money';
import { DAY_MS, MINUTE_MS } from '@/utils/time';
import { FIRST_VALUE } from './csv/rowReader';
import { TIERS } from './formats/teslaBills';

/** One row of a charging history. */
export function feeFromRow(row, startAtMs, { columns }, currency) {
  const cells = Object.fromEntries(
    columns.map(({ field }, index) => [field, row[FIRST_VALUE + index]]),
  );
  const cost = sum([cells.total, cells.tax]);
  const kwh = cells.baseKwh || sum(TIERS, tier => cells[tier]);
  const description = cells.description?.toUpperCase() ?? '';
  // A refund repeats the energy of the fee that it pays back.
  const isEnergy = cost >= 0 && !/PARKING|CONGESTION/.test(description);
  return {
    startAtMs,
    stationName: cells.stationName ?? null,
    description,
    isEnergy,
    kwh: isEnergy ? Math.max(kwh, 0) : 0,
    costMinor: toMinor(cost, currency),
  };
}

const distinct = (items, keyOf) => groups(items, keyOf).map(([, [one]]) => one);

// By the minute, since a spreadsheet may have dropped the seconds from one copy of a bill.
const stopOf = ({ startAtMs }) => Math.floor(startAtMs / MINUTE_MS);

export function notAmong(known, bills) {
  const stops = new Set(known.map(stopOf));
  return bills.filter(bill => !stops.has(stopOf(bill)));
}

/** Dates each fee by its stop, since one for parking, or a refund, may carry a later time of its own. */
function datedByStop(fees) {
  const lastChargeAt = new Map();
  return sort(fees, fee => fee.startAtMs).map(fee => {
    if (fee.isEnergy) {
      lastChargeAt.set(fee.stationName, fee.startAtMs);
    }
    const startAtMs = lastChargeAt.get(fee.stationName);
    return fee.startAtMs - startAtMs < DAY_MS ? { ...fee, startAtMs } : fee;
  });
}

/** One bill for each stop, with its fees added up. Its `kwh` is null if it was billed by the minute. */
export const billsOf = (fees, currency) =>
  groups(datedByStop(fees), stopOf).map(([, listed]) => {
    const own = distinct(listed, fee =>
      [fee.description, fee.kwh, fee.costMinor].join(),
    );
    return {
      startAtMs: own[0].startAtMs,
      stationName: own.find(fee => fee.stationName)?.stationName ?? null,
      kwh: sum(new Set(own.map(({ kwh }) => kwh))) || null,
      costMinor: Math.max(
        sum(own, fee => fee.costMinor),
        0,
      ),
      currency,
    };
  });

export const holdsBills = ({ layout }) => layout.format === 'bills';

/** Text that tells a stored bill from every other, and from itself once the owner has edited it. */
export const fingerprintOf = bill =>
  [
    bill.id,
    bill.costMinor,
    bill.currency,
    bill.stationName,
    bill.edited,
  ].join();
