import dayjs from 'dayjs';

export const PRODUCTS = [
  { id: 'monthly', period: 'month', trialDays: 0 },
  { id: 'yearly', period: 'year', trialDays: 7 },
  { id: 'lifetime', period: null, trialDays: 0 },
];

export function entitlementFrom({ period, trialDays }, nowMs) {
  if (period === null) {
    return {
      tier: 'pro',
      source: 'lifetime',
      expiresAt: null,
      trialing: false,
    };
  }
  const trialing = trialDays > 0;
  const end = trialing
    ? dayjs(nowMs).add(trialDays, 'day')
    : dayjs(nowMs).add(1, period);
  return {
    tier: 'plus',
    source: 'subscription',
    expiresAt: end.toISOString(),
    trialing,
  };
}
