import { max, sum } from 'd3-array';
import { followDrive, NO_DRIVE } from '@/models/hud/drive';
import { KMH_PER_MPS } from '@/utils/units';

/** The `{distanceKm, topKmh}` that the HUD logs for these readings. Drives parted by a long stop are added up. */
export function summaryOf(readings) {
  let drives = [NO_DRIVE];
  for (const reading of readings) {
    const { drive, ended } = followDrive(drives[0], reading);
    drives = [drive, ...drives.slice(ended ? 0 : 1)];
  }
  return {
    distanceKm: Math.round(sum(drives, drive => drive.distanceM)) / 1000,
    topKmh: Number(
      (max(drives, drive => drive.topMps) * KMH_PER_MPS).toFixed(1),
    ),
  };
}
