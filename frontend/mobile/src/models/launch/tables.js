import { array, number, object } from 'yup';
import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';

const speedTrace = array(
  object({
    atS: number().required(),
    speedKmh: number().required(),
  }).required(),
).required();

export const launchRunTable = describeTable('launch_run', {
  csv: 'launch_runs',
  counted: 'launchRuns',
  columns: {
    atMs: column.time({ csv: 'run', required: true }),
    targetKmh: column.decimal({ csv: 'target_kmh', required: true }),
    seconds: column.decimal({ csv: 'time_s', required: true }),
    peakG: column.decimal({ csv: 'peak_g', required: true }),
    samples: column.json(speedTrace, { csv: 'trace_json', required: true }),
    id: column.text({ csv: 'id', required: true }),
  },
});
