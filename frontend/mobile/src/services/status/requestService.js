import { clock } from '@/device/clock';
import { apiError } from '@/models/status/apiErrors';
import { ownerDatabase as db } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { carRequestRepository } from '@/repositories/status/carRequestRepository';
import { loadAccess } from '@/services/account/accountService';
import { withinRateLimit } from '@/services/account/rateLimitService';

const RESULTS = { data: 'read', wake: 'sent' };

/** For `commit`: these statements, unless the owner has removed the car meanwhile. */
export const ifCarIsKept = (vehicleId, statements) => async () => {
  if (!(await vehicleRepository.byId(db, vehicleId))) {
    throw apiError('withheld');
  }
  return statements;
};

/** The one way to ask about a car. A request is on record before it leaves, so the record can miss none. */
export const makeRequest = ({ vehicleId, kind, cause }, call) =>
  withinRateLimit({ kind, vehicleId }, async () => {
    const request = { vehicleId, kind, cause, atMs: clock.now() };
    const record = result =>
      db.commit(() => [carRequestRepository.answer(request, result)]);

    await db.commit(
      ifCarIsKept(vehicleId, [
        carRequestRepository.save({ ...request, result: 'unanswered' }),
      ]),
    );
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
      throw apiError('withheld');
    }
    return call(access, vehicleId);
  };
