import { GRAVITY_MPS2 } from '@/utils/units';

export function createSpeedEstimator() {
  let fix = null;
  let sample = { atMs: 0, x: 0, z: 0 };
  let speedMps = 0;
  return {
    addFix(next) {
      fix = next;
      speedMps = fix.speedMps ?? 0;
    },
    addMotion(next) {
      sample = next;
    },
    read(atMs) {
      const live = fix !== null && atMs - fix.atMs < 3000;
      return {
        atMs,
        status: live ? 'good' : fix ? 'lost' : 'searching',
        speedMps: live ? speedMps : null,
        headingDeg: fix?.headingDeg ?? null,
        forwardG: -sample.z / GRAVITY_MPS2,
        lateralG: sample.x / GRAVITY_MPS2,
        position: fix?.position ?? null,
        accuracyM: fix?.accuracyM ?? null,
      };
    },
  };
}
