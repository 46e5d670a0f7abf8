import { extendDrive, hasEnded, isTrip, NO_DRIVE } from '@/models/hud/drive';
import { discardHudTrip, saveHudTrip } from '@/services/ledger/hudTripService';
import { logError } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

// The most that a flat battery or a crash can lose.
const CHECKPOINT_MS = 30 * SECOND_MS;

/** Follows a drive and keeps it stored as a trip of `vehicleId`. With null, nothing is stored. */
export function openDriveLog(vehicleId) {
  let drive = NO_DRIVE;
  let checkpointAtMs = 0;

  const holdsTrip = () => vehicleId !== null && isTrip(drive);

  const store = ({ startAtMs, endAtMs, distanceM, start, end }) =>
    saveHudTrip({
      vehicleId,
      startAtMs,
      endAtMs,
      distanceKm: distanceM / 1000,
      start,
      end,
    });

  async function save() {
    if (holdsTrip()) {
      checkpointAtMs = drive.endAtMs;
      await store(drive);
    }
  }

  // A driver is not told of a failure: the next checkpoint tries again, and so does leaving, which reports it.
  const checkpoint = () => save().catch(logError);

  return {
    read: () => ({ drive, holdsTrip: holdsTrip() }),
    save,
    checkpoint,

    add(sample) {
      if (hasEnded(drive, sample.atMs)) {
        checkpoint();
        drive = NO_DRIVE;
      }
      drive = extendDrive(drive, sample);
      if (drive.endAtMs - checkpointAtMs >= CHECKPOINT_MS) {
        checkpoint();
      }
    },

    async discard(unwanted) {
      drive = NO_DRIVE;
      // Storing it first names the trip, and waits out any checkpoint under way.
      await discardHudTrip(await store(unwanted));
    },
  };
}
