import { callCar } from './fleetApi';

export const sendWake = (access, vin) =>
  callCar(access, 'POST', `vehicles/${vin}/wake_up`);
