import { ledgerRepositoryOf } from './ledgerRepository';

// The plus keeps SQLite on the index of end times, where recent records are a short range.
const REACHES =
  'vehicleId = ? AND endAtMs >= ? AND +startAtMs <= CAST(? AS INTEGER)';

/** Trips or sessions: a car's records with a start and an end. */
export function timedRepositoryOf(table) {
  const { name, listedIf } = table;
  const repository = ledgerRepositoryOf(table, 'startAtMs');

  return {
    ...repository,

    /** Listed or not, by the times shown or those recorded. Ends are included, as a record may be an instant. */
    overlapping: (db, { vehicleId, startAtMs, endAtMs }) =>
      repository.where(
        db,
        `${REACHES} UNION SELECT * FROM ${name} INDEXED BY ${name}_edited WHERE vehicleId = ? AND edited = 1
           AND COALESCE(recordedEndMs, endAtMs) >= CAST(? AS INTEGER)
           AND COALESCE(recordedStartMs, startAtMs) <= CAST(? AS INTEGER)`,
        [vehicleId, startAtMs, endAtMs, vehicleId, startAtMs, endAtMs],
      ),

    /** The listed records that reach into a period, newest first. */
    reaching: (db, vehicleId, { fromMs, untilMs }, columns = '*') =>
      repository.select(
        db,
        `SELECT ${columns} FROM ${name} INDEXED BY ${name}_end
         WHERE ${REACHES} AND ${listedIf} ORDER BY startAtMs DESC, id DESC`,
        [vehicleId, fromMs, untilMs],
      ),
  };
}
