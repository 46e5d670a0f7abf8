import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { between } from '@/models/storage/valueChecks';

/** The rated range at 100% that the owner says a car had when new. */
export const newRangeTable = describeTable('new_range', {
  columns: {
    vehicleId: column.car(),
    rangeKm: column.distance({ required: true, isValid: between(1, 5000) }),
  },
});

const summaryOf = value => ({
  [`${value}Count`]: column.integer({ required: true }),
  [`${value}Sum`]: column.decimal(),
  [`${value}Low`]: column.decimal(),
  [`${value}High`]: column.decimal(),
});

export const snapshotWeekTable = describeTable('snapshot_week', {
  derived: true,
  cacheOf: 'snapshot',
  columns: {
    vehicleId: column.car(),
    weekMs: column.time({ required: true }),
    ...summaryOf('atMs'),
    ...summaryOf('socPct'),
    ...summaryOf('rangeKm'),
    ...summaryOf('cabinC'),
    ...summaryOf('fullRangeKm'),
  },
});
