import { defineTable } from './table';

export const carStateRepository = {
  ...defineTable('car_state', {
    columns: ['vehicleId', 'carState', 'sinceMs', 'checkedAtMs', 'restedAtMs'],
  }),

  forVehicle: (db, vehicleId) =>
    db.first('SELECT * FROM car_state WHERE vehicleId = ?', [vehicleId]),
};
