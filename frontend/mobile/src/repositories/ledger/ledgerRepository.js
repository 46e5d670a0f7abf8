import { repositoryOf } from '@/repositories/core/repository';

const PAGE_SIZE = 30;

/** A table of a car's records, listed newest first: by the column `datedBy`, then by `id`, which for typed ones is a UUID v7. */
export function ledgerRepositoryOf(table, datedBy) {
  const { listedIf } = table;
  const repository = repositoryOf(table);
  const { where } = repository;

  return {
    ...repository,

    /** All of a car's listed records, oldest first. */
    forVehicle: (db, vehicleId) =>
      where(db, `vehicleId = ? AND ${listedIf} ORDER BY ${datedBy}, id`, [
        vehicleId,
      ]),

    /** `{items, nextCursor}`. `matching` maps conditions such as 'category = ?' to their values. */
    async page(db, vehicleId, { cursor, limit = PAGE_SIZE, matching }) {
      const conditions = {
        'vehicleId = ?': vehicleId,
        ...matching,
        ...(cursor && {
          [`${datedBy} <= ? AND (${datedBy} < ? OR id < ?)`]: [
            cursor.date,
            cursor.date,
            cursor.id,
          ],
        }),
      };
      const found = await where(
        db,
        `${Object.keys(conditions).join(' AND ')} AND ${listedIf} ORDER BY ${datedBy} DESC, id DESC LIMIT ?`,
        [...Object.values(conditions).flat(), limit + 1],
      );
      const last = found[limit - 1];
      return {
        items: found.slice(0, limit),
        nextCursor:
          found.length > limit ? { date: last[datedBy], id: last.id } : null,
      };
    },

    /** The date of a car's first listed record, or null. */
    async firstDate(db, vehicleId) {
      const [first] = await where(
        db,
        `vehicleId = ? AND ${listedIf} ORDER BY ${datedBy} LIMIT 1`,
        [vehicleId],
      );
      return first?.[datedBy] ?? null;
    },
  };
}
