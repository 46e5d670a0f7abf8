import { min, rollup } from 'd3-array';
import { ownerDatabase } from '@/repositories/core/database';
import { launchRunRepository } from '@/repositories/launch/launchRunRepository';

/** The saved runs, newest first. `isBest` marks the quickest to each target. */
export async function listLaunchRuns() {
  const runs = await launchRunRepository.summaries(ownerDatabase);
  const bestSeconds = rollup(
    runs,
    rivals => min(rivals, run => run.seconds),
    run => run.targetKmh,
  );
  return runs.map(run => ({
    ...run,
    isBest: run.seconds === bestSeconds.get(run.targetKmh),
  }));
}

export const loadLaunchRun = id => launchRunRepository.byId(ownerDatabase, id);

export const saveLaunchRun = run =>
  ownerDatabase.commit(() => [launchRunRepository.save(run)]);

export const deleteLaunchRun = id =>
  ownerDatabase.commit(() => [launchRunRepository.remove(id)]);
