import { scriptedDrive } from '@/models/hud/speed/scriptedDrive';
import { KMH_PER_MPS } from '@/utils/units';

/** Stop-and-go traffic: `blocks` stretches that each end at a corner or a red light. */
export function cityDrive({ between, chance, normal, pick }, blocks = 10) {
  const legs = [{ seconds: 5, toKmh: 0 }];
  const reach = (toKmh, mps2) =>
    legs.push({
      toKmh,
      seconds: 1 + Math.abs(toKmh - legs.at(-1).toKmh) / KMH_PER_MPS / mps2,
    });

  for (let block = 0; block < blocks; block++) {
    const cruiseKmh = between(25, 65);
    reach(cruiseKmh * 0.7, between(1, 2.8));
    for (let count = between(2, 7); count > 0; count--) {
      legs.push({
        seconds: between(2.5, 6),
        toKmh: cruiseKmh * between(0.8, 1.05),
        turnDeg: normal(0, 8),
      });
    }
    if (chance(0.4)) {
      reach(20, between(1, 2.5));
      legs.push({ seconds: 5, toKmh: 22, turnDeg: pick([-90, 90]) });
    } else {
      reach(0, between(1, 2.8));
      legs.push({ seconds: between(2, 20), toKmh: 0 });
    }
  }
  return scriptedDrive(legs);
}
