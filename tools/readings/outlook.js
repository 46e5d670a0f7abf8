import dayjs from 'dayjs';
import { outlookIfAsleepAt } from '@/models/outlook/outlook';
import { loadOutlookFacts } from '@/services/outlook/outlookService';

const ISO_TIME = /^(\d{4}-\d\d-\d\d)([T ]\d\d:\d\d.*)?$/;

/** The value of `--at`. A time with no zone is a local one. */
export function readTime(text) {
  const [, day, time = 'T00:00'] =
    ISO_TIME.exec(text.trim().toUpperCase()) ?? [];
  const atMs = Date.parse(`${day}T${time.slice(1)}`);
  // Dates roll 30 February over into March.
  if (Number.isNaN(atMs) || dayjs(day).format('YYYY-MM-DD') !== day) {
    throw new Error(
      `--at takes an ISO time, such as 2027-01-07T07:00:00Z, not "${text}".`,
    );
  }
  return atMs;
}

/** The outlook of a stored car that is found asleep at `atMs`, with no checks since its last reading. */
export async function outlookReportOf(vehicleId, atMs) {
  const facts = await loadOutlookFacts({ vehicleId, isDemo: false });
  const { takenAtMs } = facts.reading;
  if (atMs < takenAtMs) {
    throw new Error(
      `--at is before the last reading, of ${new Date(takenAtMs).toISOString()}.`,
    );
  }
  const { socPct, mayHaveChanged } = outlookIfAsleepAt(facts, atMs);
  return { socPct, mayHaveChanged };
}
