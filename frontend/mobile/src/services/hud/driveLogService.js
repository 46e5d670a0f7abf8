import { v7 as newId } from 'uuid';
import {
  followDrive,
  isTrip,
  isUnderWay,
  NO_DRIVE,
  recordOf,
} from '@/models/hud/drive';
import { discardHudTrip, saveHudTrip } from '@/services/ledger/hudTripService';
import { logError } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

// The most that a flat battery or a crash can lose.
const CHECKPOINT_MS = 30 * SECOND_MS;

/**
 * Follows a drive and stores it as a trip of `vehicleId`, which waits for the owner to keep or
 * discard it. With null, nothing is stored.
 */
export function openDriveLog(vehicleId) {
  let drive = NO_DRIVE;
  let id = newId();
  let saved = null;
  let savedDrive = null;
  let keptId = null;

  const holdsTrip = () => vehicleId !== null && isTrip(drive);

  /** The drive under way if it is a trip, or else the last one that was. */
  const latestTrip = () =>
    holdsTrip() ? { id, vehicleId, ...recordOf(drive) } : saved;

  function save() {
    const trip = latestTrip();
    saved = trip;
    return saveHudTrip(
      { ...trip, route: { ...trip.route, kept: trip.id === keptId } },
      () => saved !== trip && saved.id === trip.id,
    );
  }

  // A driver is not told of a failure: the next checkpoint tries again, and so does keeping, which reports it.
  async function checkpoint() {
    if (holdsTrip() && drive !== savedDrive) {
      savedDrive = drive;
      await save().catch(logError);
    }
  }

  const isCheckpointDue = () =>
    Math.abs(recordOf(drive).endAtMs - (saved?.endAtMs ?? 0)) >= CHECKPOINT_MS;

  function startAfresh() {
    drive = NO_DRIVE;
    id = newId();
  }

  return {
    read: () => ({
      drive,
      holdsTrip: holdsTrip(),
      isBetweenDrives: vehicleId !== null && !isUnderWay(drive),
    }),
    latestTrip,
    checkpoint,

    add(sample) {
      const next = followDrive(drive, sample);
      if (next.ended) {
        checkpoint();
        startAfresh();
      }
      drive = next.drive;
      if (holdsTrip() && isCheckpointDue()) {
        checkpoint();
      }
    },

    async keep() {
      keptId = latestTrip().id;
      await save();
    },

    async discard() {
      saved = latestTrip();
      startAfresh();
      await discardHudTrip(saved.id);
    },
  };
}
