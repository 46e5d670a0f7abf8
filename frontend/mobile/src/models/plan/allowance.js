import { DAY_MS } from '@/utils/time';

export const FREE_ENTITLEMENT = {
  tier: 'free',
  source: null,
  expiresAt: null,
  trialing: false,
};

// Every line between free and paid. Null is no limit.
const FREE = {
  paid: false,
  vehicleCount: 1,
  historyDays: 7,
  tireTrendDays: 7,
  tripCount: 3,
  earlierMonths: false,
  stationRanking: false,
  payback: false,
  wraps: false,
  widgetSizes: ['small'],
};

const PAID = {
  paid: true,
  vehicleCount: null,
  historyDays: null,
  tireTrendDays: 30,
  tripCount: null,
  earlierMonths: true,
  stationRanking: true,
  payback: true,
  wraps: true,
  widgetSizes: ['small', 'medium', 'large'],
};

/** The demo shows the paid views without touching the entitlement. */
export const allowanceFor = (entitlement, inDemo = false) =>
  inDemo || entitlement.tier !== 'free' ? PAID : FREE;

export const entitlementAt = (entitlement, nowMs) =>
  entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= nowMs
    ? FREE_ENTITLEMENT
    : entitlement;

/** The earliest time that analytics may show. */
export const historyStartMs = ({ historyDays }, nowMs) =>
  historyDays === null ? 0 : nowMs - historyDays * DAY_MS;

export const allowsVehicles = ({ vehicleCount }, count) =>
  vehicleCount === null || count <= vehicleCount;
