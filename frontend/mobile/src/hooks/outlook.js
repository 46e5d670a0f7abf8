import { outlookAt } from '@/models/outlook/outlook';
import { describeOutlook } from '@/models/outlook/outlookWords';
import {
  loadOutlookFacts,
  OUTLOOK_SOURCES,
} from '@/services/outlook/outlookService';
import { defineQuery } from '@/store/records';
import { useGarage } from './garage';

const useFactsQuery = defineQuery(
  'outlookFacts',
  loadOutlookFacts,
  OUTLOOK_SOURCES,
);

/** Any car's outlook at `nowMs`, with its `words`. Null while it loads, and for a car that was never read. */
export function useOutlook({ id, isDemo, displayName: name }, nowMs) {
  const { units } = useGarage().settings;
  const { currentData: facts } = useFactsQuery({ vehicleId: id, isDemo });
  if (!facts) {
    return null;
  }
  const outlook = outlookAt(facts, nowMs);
  return {
    ...outlook,
    words: describeOutlook(outlook, { name, units, nowMs }),
  };
}
