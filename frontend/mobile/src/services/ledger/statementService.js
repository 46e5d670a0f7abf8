import { min, sum } from 'd3-array';
import { clock } from '@/device/clock';
import { ENERGY_CATEGORY } from '@/models/ledger/expenses/expense';
import {
  comparisonFor,
  sampleComparison,
  withComparison,
} from '@/models/ledger/statement/comparison';
import {
  compareWithGasoline,
  lacksCharging,
  paybackOf,
  priceRemainder,
} from '@/models/ledger/statement/savings';
import { shareIn } from '@/models/ledger/trips/origin';
import { databaseFor } from '@/repositories/core/database';
import { chargeSessionRepository } from '@/repositories/ledger/chargeSessionRepository';
import { expenseRepository } from '@/repositories/ledger/expenseRepository';
import { geofenceRepository } from '@/repositories/ledger/geofenceRepository';
import { ledgerTotalRepository } from '@/repositories/ledger/ledgerTotalRepository';
import { tripRepository } from '@/repositories/ledger/tripRepository';
import { allowanceIn } from '@/services/garage/garageService';
import {
  loadSettings,
  saveSettings,
} from '@/services/settings/settingsService';
import { subtotals } from '@/utils/money';
import { monthPeriod } from '@/utils/month';
import { loadCharging } from './chargeLogService';
import { isMonthLocked } from './ledgerAccess';

const isForEnergy = line => line.heading === ENERGY_CATEGORY;

/** Null until the owner has entered one in the present currency. */
export async function loadComparison(scope) {
  if (scope.isDemo) {
    const [home] = await geofenceRepository.all(databaseFor(scope));
    return sampleComparison(home);
  }
  return comparisonFor(await loadSettings(), scope.vehicleId);
}

/** The premium is that of one car, if a scope is given. The rest is shared. */
export async function saveComparison(comparison, scope) {
  const { statement } = await loadSettings();
  await saveSettings({
    statement: scope
      ? withComparison(statement, comparison, scope.vehicleId)
      : comparison,
  });
}

async function loadPayback(scope, comparison, price) {
  const db = databaseFor(scope);
  const { vehicleId } = scope;
  const [trips, sessions, expenses, ...firstTimes] = await Promise.all([
    ledgerTotalRepository.of(db, vehicleId, tripRepository),
    ledgerTotalRepository.of(db, vehicleId, chargeSessionRepository),
    ledgerTotalRepository.of(db, vehicleId, expenseRepository),
    tripRepository.firstDate(db, vehicleId),
    chargeSessionRepository.firstDate(db, vehicleId),
  ]);
  const remainder = priceRemainder(
    sum(sessions, line => (line.currency === null ? line.quantity : 0)),
    price,
  );
  const versus = compareWithGasoline(
    sum(trips, line => line.quantity),
    [...sessions, ...expenses.filter(isForEnergy), remainder],
    comparison,
  );
  const nowMs = clock.now();
  return {
    ...versus,
    ...paybackOf({
      ...comparison,
      ...versus,
      recordedMs: nowMs - min([...firstTimes, nowMs]),
    }),
    needsPrice: remainder.needsPrice,
  };
}

/** What a car drove and charged in a period, with the `remainder` and `prices` of `loadCharging`. */
export async function loadPeriodTotals(scope, period) {
  const [trips, { totals, prices, remainder, costs }] = await Promise.all([
    tripRepository.distancesReaching(
      databaseFor(scope),
      scope.vehicleId,
      period,
    ),
    loadCharging(scope, period),
  ]);
  return {
    distanceKm: sum(trips, trip => trip.distanceKm * shareIn(trip, period)),
    charging: totals,
    prices,
    remainder,
    evCosts: costs,
  };
}

/**
 * A month's figures, or null if the plan locks the month. `versus` is null until the owner has entered a `comparison`,
 * and while there is no price for the remainder. `payback` is null without a comparison, or on a plan without it.
 */
export async function loadStatement({ scope, month }) {
  if (await isMonthLocked(scope, month)) {
    return null;
  }
  const [totals, expenses, comparison, allowance] = await Promise.all([
    loadPeriodTotals(scope, monthPeriod(month)),
    expenseRepository.sumsIn(databaseFor(scope), scope.vehicleId, month),
    loadComparison(scope),
    allowanceIn(scope),
  ]);
  const { distanceKm, charging, prices, remainder } = totals;
  const energyExpenses = subtotals(expenses.filter(isForEnergy));
  const evCosts = subtotals([...totals.evCosts, ...energyExpenses]);
  return {
    ...totals,
    lacksCharging: lacksCharging(distanceKm, charging.kwh),
    energyExpenses,
    evCosts,
    comparison,
    versus:
      comparison && !remainder.needsPrice
        ? compareWithGasoline(distanceKm, evCosts, comparison)
        : null,
    payback:
      comparison && allowance.payback
        ? await loadPayback(scope, comparison, prices.away)
        : null,
  };
}
