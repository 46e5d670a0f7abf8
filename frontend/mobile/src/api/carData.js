import { clock } from '@/device/clock';
import { callCar } from './fleetApi';
import { readingFromReply } from './readingFromReply';

const SECTIONS = [
  'charge_state',
  'climate_state',
  'drive_state',
  'vehicle_state',
  'vehicle_config',
  'gui_settings',
];

/** Billed, and restarts the car's sleep timer. Asking for the position without its scope fails the whole call. */
export async function fetchReading(access, vin) {
  const sections = access.mayLocate ? [...SECTIONS, 'location_data'] : SECTIONS;
  const reply = await callCar(
    access,
    'GET',
    `vehicles/${vin}/vehicle_data?endpoints=${encodeURIComponent(sections.join(';'))}`,
  );
  return readingFromReply(reply, vin, clock.now());
}
