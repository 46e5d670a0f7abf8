import { column } from '@/models/storage/columns';
import { describeTable } from '@/models/storage/describeTable';
import { isText, oneOf } from '@/models/storage/valueChecks';

// The id becomes part of a request's address.
const isVin = id => isText(id) && /^[A-Z\d]{17}$/.test(id);

export const vehicleTable = describeTable('vehicle', {
  csv: 'vehicles',
  counted: 'cars',
  columns: {
    displayName: column.text({ csv: 'car', required: true }),
    id: column.text({ csv: 'vin', required: true, isValid: isVin }),
    model: column.text({ csv: 'model', required: true }),
    year: column.integer({ csv: 'year' }),
    isDemo: column.flag({ csv: false, required: true, isValid: oneOf([0]) }),
    wrapId: column.text({ csv: 'wrap' }),
    addedAtMs: column.time({ csv: 'added', required: true }),
    unfollowedAtMs: column.time({ csv: 'not_followed_since' }),
  },
});
