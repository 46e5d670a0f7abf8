import dayjs from 'dayjs';
import { showInMaps } from '@/device/maps';
import { outlookAt } from '@/models/outlook/outlook';
import { describeOutlook } from '@/models/outlook/outlookWords';
import {
  loadCarStatus,
  loadTripsSince,
  loadUsualPctPerDay,
} from '@/services/cockpit/cockpitService';
import { OUTLOOK_SOURCES } from '@/services/outlook/outlookService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';
import { useGarage, useScope } from './garage';

const useUsualUseQuery = defineQuery('usualUse', loadUsualPctPerDay, [
  'snapshot',
]);
const useTripsSinceQuery = defineQuery('tripsSince', loadTripsSince, ['trip']);
const useCarStatusQuery = defineQuery('carStatus', loadCarStatus, [
  ...OUTLOOK_SOURCES,
  'read_pace',
  'tire_alert',
]);

export const useUsualPctPerDay = () => useUsualUseQuery(useScope()).currentData;

export const useTodaysTrips = nowMs =>
  useTripsSinceQuery({
    scope: useScope(),
    sinceMs: dayjs(nowMs).startOf('day').valueOf(),
  }).currentData;

/** The query for any car's `{reading, state, pace, alerts, outlook}`. With a reading comes an outlook, and its `words`. */
export function useCarStatus({ id, isDemo, displayName: name }, nowMs) {
  const { units } = useGarage().settings;
  const query = useCarStatusQuery({ vehicleId: id, isDemo });
  const facts = query.currentData?.outlookFacts;
  if (!facts) {
    return query;
  }
  const outlook = outlookAt(facts, nowMs);
  const words = describeOutlook(outlook, { name, units, nowMs });
  return {
    ...query,
    currentData: { ...query.currentData, outlook: { ...outlook, words } },
  };
}

/** The action that hands a `{lat, lng}` to the phone's maps app. */
export const useShowInMaps = () => useAction(showInMaps);
