import { formatMoney } from '@/utils/money';
import { capitalize, countOf } from '@/utils/text';
import { formatDate } from '@/utils/time';
import { allowanceFor } from './allowance';

export function describePlan({ tier, source, expiresAt, trialing }) {
  const name = capitalize(tier);
  if (source === 'subscription') {
    return `${name}${trialing ? ' trial' : ''}, until ${formatDate(expiresAt)}`;
  }
  return source === 'lifetime' ? `${name}, lifetime` : name;
}

export function describePrice({ priceMinor, currency, period, trialDays }) {
  const price = `${formatMoney(priceMinor, currency)} ${period ? `a ${period}` : 'once'}`;
  return trialDays > 0 ? `${trialDays} days free, then ${price}` : price;
}

export const purchaseLabel = ({ id, trialDays }) =>
  trialDays > 0 ? `Start ${trialDays}-day trial` : `Buy ${id}`;

const free = allowanceFor({ tier: 'free' });
const paid = allowanceFor({ tier: 'pro' });

/** What a paid plan adds, each with what the free plan has in its place. */
export const PAID_FEATURES = [
  { name: 'Full history', onFree: countOf(free.historyDays, 'day') },
  { name: 'Every trip', onFree: `the last ${free.tripCount}` },
  {
    name: `${paid.tireTrendDays}-day tire curves`,
    onFree: countOf(free.tireTrendDays, 'day'),
  },
  { name: 'Every statement', onFree: 'this month' },
  { name: 'Several cars', onFree: countOf(free.vehicleCount, 'car') },
  { name: 'Medium and large widgets', onFree: free.widgetSizes.join(', ') },
  { name: 'Payback against a gasoline car' },
  { name: 'Station ranking' },
  { name: 'Custom wraps' },
];
