import { clock } from '@/device/clock';
import { fault } from '@/models/status/faults';
import { RECORD_DAYS } from '@/models/status/requestRecord';
import { carRequestRepository } from '@/repositories/carRequestRepository';
import { ownerDatabase as db } from '@/repositories/database';
import { vehicleRepository } from '@/repositories/vehicleRepository';
import { DAY_MS } from '@/utils/time';
import { loadAccess } from './accountService';
import { politely } from './backOffService';

const RESULTS = { data: 'read', wake: 'sent' };

/** Commits what `plan()` gives, unless the owner has removed the car meanwhile. */
export const writeForVehicle = (vehicleId, plan) =>
  db.exclusive(async () => {
    if (!(await vehicleRepository.byId(db, vehicleId))) {
      throw fault('withheld');
    }
    await db.write(await plan());
  });

/** The one way to ask about a car. A request is on record before it leaves, so the record can miss none. */
export const makeRequest = ({ vehicleId, kind, cause }, call) =>
  politely(async () => {
    const request = { vehicleId, kind, cause, atMs: clock.now() };
    const record = result =>
      db.write([carRequestRepository.answer(request, result)]);

    await writeForVehicle(vehicleId, () => [
      carRequestRepository.removeBefore(request.atMs - RECORD_DAYS * DAY_MS),
      carRequestRepository.save({ ...request, result: 'unanswered' }),
    ]);
    const access = await loadAccess().catch(async error => {
      await record('withheld');
      throw error;
    });
    const answer = await call(access, vehicleId).catch(async error => {
      await record(error.kind ?? 'unreadable');
      throw error;
    });
    await record(RESULTS[kind] ?? answer);
    return answer;
  });

/** `call`, refused once the grounds for it, given at `atMs`, are older than `lastsMs`. */
export const whileFresh =
  (atMs, lastsMs, call) => async (access, vehicleId) => {
    if (Math.abs(clock.now() - atMs) > lastsMs) {
      throw fault('withheld');
    }
    return call(access, vehicleId);
  };
