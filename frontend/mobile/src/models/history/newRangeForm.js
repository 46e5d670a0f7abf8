import { object } from 'yup';
import { DISTANCE_SPELLINGS } from '@/models/ledger/trips/tripForm';
import { numberField } from '@/utils/formFields';
import { formatDistance, fromKm } from '@/utils/units';

// Wider than the range of any car that the maker has sold.
const NEW_RANGE_KM = { least: 160, most: 1120 };
// Miles typed for kilometres, or the reverse, fall outside these.
const LIKELY_SHARE_LEFT = { least: 0.65, most: 1.05 };

export const newRangeSchema = units =>
  object({
    range: numberField({
      min: Math.round(fromKm(NEW_RANGE_KM.least, units) / 10) * 10,
      max: Math.round(fromKm(NEW_RANGE_KM.most, units) / 10) * 10,
      decimals: 1,
      units: DISTANCE_SPELLINGS[units.distance],
    }),
  });

/** The question to ask before saving a range that does not fit the battery as it is today, or null. */
export function doubtAbout(newRangeKm, estimate, units) {
  if (!newRangeKm || !estimate) {
    return null;
  }
  const share = estimate.fullRangeKm / newRangeKm;
  return share >= LIKELY_SHARE_LEFT.least && share <= LIKELY_SHARE_LEFT.most
    ? null
    : {
        title: `Was it ${formatDistance(newRangeKm, units)} when new?`,
        message: `Today the car has about ${formatDistance(estimate.fullRangeKm, units)} at 100%. Check the figure and its unit.`,
        no: 'Change it',
        yes: 'Save it',
      };
}
