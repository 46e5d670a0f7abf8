import { defineTable } from './table';

// kind: 'state', 'data' or 'wake'. cause: 'open', 'refresh', 'wake' or 'background'.
// result: the car's state for 'state' and 'wake', 'read' for 'data', or else the kind of failure.
export const carRequestRepository = {
  ...defineTable('car_request', {
    columns: ['vehicleId', 'atMs', 'kind', 'cause', 'result'],
  }),
};
