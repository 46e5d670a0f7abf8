import { wheelFigures } from '@/models/status/reading';
import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';

/** One row an episode, which is open while `resolvedAtMs` is null. */
export const tireAlertTable = describeTable('tire_alert', {
  csv: 'tire_alerts',
  counted: 'tireAlerts',
  columns: {
    vehicleId: column.car(),
    detectedAtMs: column.time({ csv: 'detected', required: true }),
    wheel: column.text({ csv: 'wheel', required: true }),
    kind: column.text({ csv: 'kind', required: true }),
    tirePsi: column.json(wheelFigures, { csv: false, required: true }),
    lostPsi: column.pressure({ csv: 'lost' }),
    lostOverMs: column.integer({ csv: false }),
    dismissed: column.flag({ csv: 'dismissed', required: true }),
    resolvedAtMs: column.time({ csv: 'resolved' }),
    resolvedTirePsi: column.json(wheelFigures, {
      csv: false,
      requiredWith: 'resolvedAtMs',
    }),
    id: column.text({ csv: 'id', required: true }),
    // What counted as low for that wheel. Null in a leak's row, and where it was always 38 psi.
    limitPsi: column.pressure({ csv: false }),
  },
});
