import { SAME_CHARGE, settleSessions } from '@/models/ledger/charging/overlaps';
import { chargeSessionRepository as sessions } from '@/repositories/ledger/chargeSessionRepository';
import { recordsAfter, recordsAround } from './settleService';

export const sessionsAround = (db, changed) =>
  recordsAround(db, sessions, changed, SAME_CHARGE.apartMs);

/** The statements that make a change `{removed, added, before}`, with no kWh counted twice afterwards. */
export const sessionWrites = async (db, change) => [
  ...(change.removed ?? []).map(({ id }) => sessions.remove(id)),
  ...sessions.saveAll(
    settleSessions(
      await recordsAfter(db, sessions, change, SAME_CHARGE.apartMs),
    ),
  ),
];
