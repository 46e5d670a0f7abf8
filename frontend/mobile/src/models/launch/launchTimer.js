import { createFixReader } from '@/models/hud/speed/fixReader';
import { createReception } from '@/models/hud/speed/reception';
import { SECOND_MS } from '@/utils/time';
import { judgeRun } from './judgeRun';
import { isAccurate, STAGING_MPS } from './rules';
import { createStartWatch } from './startWatch';

export const isOver = ({ phase }) =>
  ['done', 'invalid', 'cancelled'].includes(phase);

/**
 * One armed attempt. Its phase goes from 'waiting' (with a `reason`) through 'ready', 'running'
 * and 'reached' to 'done' (with a `result`), or ends as 'invalid' or 'cancelled' (with a `reason`).
 */
export function createLaunchTimer(targetKmh) {
  const reception = createReception();
  const readFix = createFixReader();
  let startWatch = createStartWatch();
  let speedMps = null;
  let hasMotion = false;
  let wasReady = false;
  let run = null;

  function reasonToWait(atMs) {
    const fix = reception.fixAt(atMs);
    if (fix && !isAccurate(fix)) {
      return 'accuracy';
    }
    if (fix && !hasMotion) {
      return 'noMotion';
    }
    if (!fix || speedMps === null) {
      return 'noGps';
    }
    return speedMps === 0 && startWatch.isSettled() ? null : 'moving';
  }

  function addFix(received) {
    const fix = reception.admit(received);
    if (!fix) {
      return;
    }
    const measured = readFix(fix);
    // A prompt receiver can see a start before the push has lasted long enough to count.
    if (speedMps === 0 && startWatch.isPushed()) {
      return;
    }
    speedMps = measured?.speedMps ?? null;
    if (run && (speedMps !== null || !isAccurate(fix))) {
      const atS = (fix.atMs - run.startMs) / SECOND_MS;
      run.fixes.push({ atS, speedMps, accuracyM: fix.accuracyM });
    } else if (speedMps > 0) {
      // Steady braking is as calm as standing still, and must not pass for gravity.
      startWatch = createStartWatch();
    }
  }

  function addMotion(sample) {
    hasMotion = true;
    if (run) {
      run.samples.push(sample);
      return;
    }
    const start = startWatch.add(sample);
    if (start) {
      run = reasonToWait(sample.atMs) ? null : { ...start, fixes: [] };
      startWatch = createStartWatch();
    }
  }

  function read(atMs) {
    const verdict =
      run && judgeRun(run, targetKmh, (atMs - run.startMs) / SECOND_MS);
    if (verdict && verdict.phase !== 'falseStart') {
      return verdict;
    }
    run = null;
    const reason = reasonToWait(atMs);
    if (wasReady && reason === 'moving' && speedMps > STAGING_MPS) {
      return { phase: 'invalid', reason: 'rolling' };
    }
    wasReady ||= !reason;
    return reason ? { phase: 'waiting', reason } : { phase: 'ready' };
  }

  return { addFix, addMotion, read };
}
