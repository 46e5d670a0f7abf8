import { readingFromReply, replyTimeMs } from '@/api/readingFromReply';
import { clock } from '@/device/clock';
import { modelOf, yearOf } from '@/models/garage/vin';
import { addVehicles } from '@/services/garage/garageService';
import { saveReading } from '@/services/status/readingService';
import { reportOf } from './report';

function onlyVin(replies) {
  const vins = [
    ...new Set(replies.map(reply => reply.response?.vin).filter(Boolean)),
  ];
  if (vins.length > 1) {
    throw new Error(
      `The replies are about ${vins.length} cars; give one car's.`,
    );
  }
  // An owner may well have cut the VIN out of a report.
  return String(vins[0] ?? 'unknown');
}

/** Feeds replies through the app's parsing, rules and database. `onSkip(index, reason)` hears of each that they pass over. */
export async function replayReplies(entries, onSkip) {
  const replies = entries.map(entry =>
    entry?.response === undefined ? { response: entry } : entry,
  );
  const vin = onlyVin(replies);
  let nowMs =
    replies.map(reply => replyTimeMs(reply)).find(Boolean) ?? clock.now();
  clock.now = () => nowMs;
  await addVehicles([
    {
      id: vin,
      displayName: modelOf(vin),
      model: modelOf(vin),
      year: yearOf(vin),
    },
  ]);

  for (const [index, reply] of replies.entries()) {
    nowMs = Math.max(nowMs, replyTimeMs(reply));
    try {
      const reading = readingFromReply(reply, vin, nowMs);
      await saveReading(reading);
      if (reading.takenAtMs < nowMs) {
        onSkip(index, 'is older than one before it');
      }
    } catch (error) {
      if (error.kind !== 'unreadable') {
        throw error;
      }
      onSkip(index, 'holds no reading');
    }
  }

  const report = await reportOf(vin);
  if (!report.latest) {
    throw new Error('The file holds no vehicle_data reply.');
  }
  return report;
}
