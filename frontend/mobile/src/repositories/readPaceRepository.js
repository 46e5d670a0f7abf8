import { defineTable } from './table';

export const readPaceRepository = {
  ...defineTable('read_pace', {
    columns: ['vehicleId', 'askedAtMs', 'waitMs', 'reason'],
  }),

  forVehicle: (db, vehicleId) =>
    db.first('SELECT * FROM read_pace WHERE vehicleId = ?', [vehicleId]),
};
