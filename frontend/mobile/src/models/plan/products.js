import dayjs from 'dayjs';
import { UserFacingError } from '@/utils/errors';
import { entitlementAt, FREE_ENTITLEMENT } from './allowance';

// A purchase is recorded as the entitlement that it gave. Each includes what was left of the one before.

const PRODUCTS = [
  {
    id: 'yearly',
    title: 'Yearly',
    period: 'year',
    trialDays: 7,
    priceMinor: 1999,
    currency: 'USD',
  },
  {
    id: 'monthly',
    title: 'Monthly',
    period: 'month',
    trialDays: 0,
    priceMinor: 299,
    currency: 'USD',
  },
  {
    id: 'lifetime',
    title: 'Lifetime',
    period: null,
    trialDays: 0,
    priceMinor: 4999,
    currency: 'USD',
  },
];

const LIFETIME = {
  tier: 'pro',
  source: 'lifetime',
  expiresAt: null,
  trialing: false,
};

export const entitlementFrom = (purchases, nowMs) =>
  entitlementAt(purchases[purchases.length - 1] ?? FREE_ENTITLEMENT, nowMs);

/** The trial is offered once, and not on top of a running plan. */
export function productsAfter(purchases, nowMs) {
  const mayTry =
    !purchases.some(({ trialing }) => trialing) &&
    entitlementFrom(purchases, nowMs).tier === 'free';
  return mayTry
    ? PRODUCTS
    : PRODUCTS.map(product => ({ ...product, trialDays: 0 }));
}

/** A subscription starts when the running one ends, so no purchase shortens a plan. */
export function nextPurchase(purchases, productId, nowMs) {
  const product = productsAfter(purchases, nowMs).find(
    ({ id }) => id === productId,
  );
  const running = entitlementFrom(purchases, nowMs);
  if (!product) {
    throw new UserFacingError(`The store has no plan called “${productId}”.`);
  }
  if (running.source === 'lifetime') {
    return running;
  }
  if (product.period === null) {
    return LIFETIME;
  }
  const start = dayjs(running.expiresAt ?? nowMs);
  const trialing = product.trialDays > 0;
  const end = trialing
    ? start.add(product.trialDays, 'day')
    : start.add(1, product.period);
  return {
    tier: 'plus',
    source: 'subscription',
    expiresAt: end.toISOString(),
    trialing,
  };
}
