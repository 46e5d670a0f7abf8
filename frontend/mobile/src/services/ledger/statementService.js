import { min, sum } from 'd3-array';
import { clock } from '@/device/clock';
import { chargingTotals } from '@/models/ledger/charging/totals';
import { ENERGY_CATEGORY } from '@/models/ledger/expenses/expense';
import { sampleComparison } from '@/models/ledger/statement/comparison';
import {
  compareWithGasoline,
  lacksCharging,
  paybackOf,
} from '@/models/ledger/statement/savings';
import { isEstimate } from '@/models/ledger/trips/origin';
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
import { isMonthLocked } from './ledgerAccess';

const isForEnergy = line => line.heading === ENERGY_CATEGORY;

/** Null until the owner has entered one, and again after a change of currency. */
export async function loadComparison(scope) {
  if (scope.isDemo) {
    const [home] = await geofenceRepository.all(databaseFor(scope));
    return sampleComparison(home);
  }
  const { statement, currency } = await loadSettings();
  return statement.currency === currency ? statement : null;
}

async function loadPayback(db, vehicleId, comparison) {
  const [trips, sessions, expenses, ...firstTimes] = await Promise.all([
    ledgerTotalRepository.of(db, vehicleId, tripRepository),
    ledgerTotalRepository.of(db, vehicleId, chargeSessionRepository),
    ledgerTotalRepository.of(db, vehicleId, expenseRepository),
    tripRepository.firstDate(db, vehicleId),
    chargeSessionRepository.firstDate(db, vehicleId),
  ]);
  const nowMs = clock.now();
  const [distanceKm, chargedKwh] = [trips, sessions].map(lines =>
    sum(lines, line => line.quantity),
  );
  const { savingsMinor, leftOut } = compareWithGasoline(
    distanceKm,
    [...sessions, ...expenses.filter(isForEnergy)],
    comparison,
  );
  return {
    ...paybackOf({
      ...comparison,
      savingsMinor,
      recordedMs: nowMs - min([...firstTimes, nowMs]),
    }),
    savingsMinor,
    leftOut,
    lacksCharging: lacksCharging(distanceKm, chargedKwh),
    unpricedCount: sum(sessions, line =>
      line.currency === null ? line.count : 0,
    ),
  };
}

/**
 * A month's figures, or null if the plan locks the month. `versus` is null until the owner has entered a
 * `comparison`, and `payback` also on a plan without it.
 */
export async function loadStatement({ scope, month }) {
  if (await isMonthLocked(scope, month)) {
    return null;
  }
  const db = databaseFor(scope);
  const { vehicleId } = scope;
  const period = monthPeriod(month);
  const [trips, sessions, expenses, comparison, allowance] = await Promise.all([
    tripRepository.sumsBetween(db, vehicleId, period),
    chargeSessionRepository.sumsBetween(db, vehicleId, period),
    expenseRepository.sumsIn(db, vehicleId, month),
    loadComparison(scope),
    allowanceIn(scope),
  ]);
  const distanceKm = sum(trips, line => line.distanceKm);
  const charging = chargingTotals(sessions);
  const energyExpenses = subtotals(expenses.filter(isForEnergy));
  const evCosts = subtotals([...sessions, ...energyExpenses]);
  return {
    distanceKm,
    estimatedKm: sum(trips.filter(isEstimate), line => line.distanceKm),
    charging,
    lacksCharging: lacksCharging(distanceKm, charging.kwh),
    energyExpenses,
    evCosts,
    comparison,
    versus: comparison && compareWithGasoline(distanceKm, evCosts, comparison),
    payback:
      comparison && allowance.payback
        ? await loadPayback(db, vehicleId, comparison)
        : null,
  };
}

export const saveComparison = statement => saveSettings({ statement });
