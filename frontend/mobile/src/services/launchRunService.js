import { min, rollup } from 'd3-array';
import { ownerDatabase } from '@/repositories/database';
import { launchRunRepository } from '@/repositories/launchRunRepository';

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
  ownerDatabase.write([launchRunRepository.save(run)]);

export const deleteLaunchRun = id =>
  ownerDatabase.write([launchRunRepository.remove(id)]);
