import { sum } from 'd3-array';
import { shareBefore, shareIn } from '@/models/ledger/trips/origin';
import { subtotals } from '@/utils/money';
import { isApproximate } from './session';

const SITE_TYPES = ['home', 'public', 'unknown'];
const NEGLIGIBLE_SHARE = 0.02;

/** What a session counts for in a period. Its costs in all periods add up to the cent. */
export function partIn(session, period) {
  const minorBefore = ms =>
    Math.round(session.costMinor * shareBefore(session, ms));
  return {
    ...session,
    kwh: session.kwh * shareIn(session, period),
    minor: minorBefore(period.untilMs) - minorBefore(period.fromMs),
  };
}

/** Whether enough of a total is estimated for it to be only "about" that. */
export const estimatesMatter = ({ estimatedKwh, kwh }) =>
  estimatedKwh > kwh * NEGLIGIBLE_SHARE;

const kwhIn = parts => sum(parts, part => part.kwh);

function totalOf(parts) {
  const unpriced = parts.filter(part => part.currency === null);
  return {
    count: parts.length,
    kwh: kwhIn(parts),
    costs: subtotals(parts),
    unpricedCount: unpriced.length,
    unpricedKwh: kwhIn(unpriced),
    // The energy whose amount, place or price is not known for sure.
    estimatedKwh: kwhIn(
      parts.filter(
        part =>
          part.currency === null ||
          (!part.costEdited &&
            (isApproximate(part) || part.placedBy === 'guess')),
      ),
    ),
  };
}

/** The total of a period's sessions, and the same for the priced ones of each site type. */
export function chargingTotals(sessions, period) {
  const parts = sessions.map(session => partIn(session, period));
  return {
    ...totalOf(parts),
    sites: SITE_TYPES.map(siteType => ({
      siteType,
      ...totalOf(
        parts.filter(
          part => part.siteType === siteType && part.currency !== null,
        ),
      ),
    })),
  };
}
