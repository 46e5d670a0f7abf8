import { entryMaker } from '@/models/import/logs/entries';
import { agreeingWith, snapshotsAmong } from '@/models/import/logs/overlap';
import { createTimeline } from '@/models/import/logs/timeline';
import { turningPoints } from '@/models/import/logs/turningPoints';
import { mergeLatest } from '@/models/status/latestReading';
import {
  SNAPSHOT_SPACING_MS,
  withEstimates,
} from '@/models/status/snapshotRules';
import { ownerDatabase as db } from '@/repositories/core/database';
import { lastImportRepository } from '@/repositories/import/lastImportRepository';
import {
  nearestOdometer,
  snapshotsBetween,
} from '@/repositories/import/storedSnapshots';
import { latestReadingRepository } from '@/repositories/status/latestReadingRepository';
import { snapshotRepository } from '@/repositories/status/snapshotRepository';
import { rederiveWrites } from '@/services/ledger/rederiveService';
import { startStep } from '@/utils/progress';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import { eachStagedDay } from './stagedDaysService';
import { createTurningPointQueue } from './turningPointService';

// In no zone does a day begin earlier than this before it does in UTC.
const LARGEST_OFFSET_MS = 15 * HOUR_MS;

/**
 * Joins the `runs` of added readings into periods, except across stored history. That is left alone, since its trips
 * and charges came from more than its snapshots.
 */
async function periodsOf(vehicleId, runs) {
  const periods = [];
  for (const run of runs) {
    const last = periods.at(-1);
    if (
      last &&
      !(await snapshotRepository.existsBetween(
        db,
        vehicleId,
        last.untilMs,
        run.fromMs,
      ))
    ) {
      last.untilMs = run.untilMs;
    } else {
      periods.push(run);
    }
  }
  return periods;
}

async function deriveLedger({ write, onProgress }, vehicleId, periods, queue) {
  let reachedMs = periods[0].fromMs;
  const advance = startStep(
    onProgress,
    'Finding trips and charges',
    periods.at(-1).untilMs - reachedMs,
  );
  for (const period of periods) {
    const fillIn = queue.startFilling();
    await write(
      await rederiveWrites(db, vehicleId, period, snapshots => {
        const stepMs = Math.max(snapshots.at(-1).takenAtMs - reachedMs, 0);
        reachedMs += stepMs;
        advance(stepMs);
        return fillIn(snapshots);
      }),
    );
  }
}

/** Takes one car's readings page by page, oldest first, and stores what follows from them. */
function createLogWriter(job, vehicleId, replacedReading) {
  const queue = createTurningPointQueue(job.staging);
  const tally = { readingCount: 0, conflictCount: 0, snapshotCount: 0 };
  const runs = [];
  let latest = replacedReading;
  let odometersBefore, lastReading;

  const isNewest = ({ takenAtMs }) => !(takenAtMs <= latest?.takenAtMs);

  function noteAdded(reading) {
    const { takenAtMs } = reading;
    if (!(takenAtMs - runs.at(-1)?.untilMs <= DAY_MS)) {
      runs.push({ fromMs: takenAtMs });
    }
    runs.at(-1).untilMs = takenAtMs;
    latest = isNewest(reading) ? mergeLatest(latest, reading) : latest;
  }

  async function add(page) {
    const sinceMs = page[0].takenAtMs - SNAPSHOT_SPACING_MS;
    const beforeMs = page.at(-1).takenAtMs + SNAPSHOT_SPACING_MS;
    const stored = await snapshotsBetween(db, vehicleId, sinceMs, beforeMs);
    // The import's own snapshots prove nothing: one wild odometer would shut out all after it.
    const earlier = stored.filter(
      ({ takenAtMs }) => !(takenAtMs <= lastReading?.takenAtMs),
    );
    odometersBefore ??= await nearestOdometer(db, vehicleId, 'before', sinceMs);
    const entries = agreeingWith(
      [
        ...odometersBefore,
        ...earlier,
        ...(await nearestOdometer(db, vehicleId, 'after', beforeMs)),
      ],
      page,
    );
    tally.readingCount += entries.length;
    tally.conflictCount += page.length - entries.length;
    if (entries.length === 0) {
      return;
    }
    const snapshots = snapshotsAmong(entries, stored);
    await job.write(lastImportRepository.addSnapshots(vehicleId, snapshots));
    await queue.add(turningPoints(entries, earlier));
    tally.snapshotCount += snapshots.length;
    snapshots.forEach(noteAdded);
    lastReading = entries.at(-1).read();
  }

  async function finish() {
    if (lastReading && isNewest(lastReading)) {
      noteAdded(withEstimates(lastReading));
    }
    const periods = await periodsOf(vehicleId, runs);
    if (periods.length > 0) {
      await job.write([
        latestReadingRepository.save({ vehicleId, reading: latest }),
      ]);
      await deriveLedger(job, vehicleId, periods, queue);
    }
    return { ...tally, periods };
  }

  return { add: page => page.length > 0 && add(page), finish };
}

/** Stores the readings in one car's logs. No tire alert is raised, so an old leak notifies nobody. */
export async function importLogs(job, vehicleId, sources) {
  const replacedReading = await latestReadingRepository.forVehicle(
    db,
    vehicleId,
  );
  const writer = createLogWriter(job, vehicleId, replacedReading);
  const timeline = createTimeline(sources);
  const makers = new Map(
    sources.map(source => [source, entryMaker(source, vehicleId)]),
  );
  const mistimedCount = await eachStagedDay(job, sources, {
    takeRow: (source, row, atMs) => timeline.add(makers.get(source)(row, atMs)),
    endDay: dayMs =>
      writer.add(timeline.takeUntil(dayMs + DAY_MS - LARGEST_OFFSET_MS)),
  });
  await writer.add(timeline.takeUntil(Infinity));
  return { ...(await writer.finish()), mistimedCount, replacedReading };
}
