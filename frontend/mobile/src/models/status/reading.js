export const WHEELS = ['fl', 'fr', 'rl', 'rr'];

export const PLUGGED_IN = [
  'NoPower',
  'Starting',
  'Charging',
  'Complete',
  'Stopped',
  'Calibrating',
];
export const CHARGING_STATES = ['Disconnected', ...PLUGGED_IN];

export const perWheel = valueFor =>
  Object.fromEntries(WHEELS.map(wheel => [wheel, valueFor(wheel)]));

/** Every field of a reading: what one data reply said, dated by the car. Null is unknown. */
export const blankReading = (vehicleId, takenAtMs) => ({
  vehicleId,
  takenAtMs,
  carState: 'online',
  rangeKm: null,
  // The usable level where the car gives one, else the level that it shows.
  socPct: null,
  shownSocPct: null,
  usableSocPct: null,
  batteryCapKwhEst: null,
  chargingState: null,
  chargerKw: null,
  chargeLimitPct: null,
  minutesToLimit: null,
  // Both counters restart at plug-in and usually outlast unplugging.
  energyAddedKwh: null,
  rangeAddedKm: null,
  fastCharger: null,
  cabinC: null,
  outsideC: null,
  climateOn: null,
  locked: null,
  sentryOn: null,
  odometerKm: null,
  // P, R, N or D.
  gear: null,
  lat: null,
  lng: null,
  tirePsi: perWheel(() => null),
  tireSeenAtMs: perWheel(() => null),

  // Only the latest reading keeps the rest; a snapshot does not.
  recommendedFrontPsi: null,
  recommendedRearPsi: null,
  rightHandDrive: null,
  userPresent: null,
  updating: null,
  // The names of whatever stands open, such as "driver door" or "trunk".
  openings: null,
});

export const isDriving = ({ gear }) =>
  gear === 'D' || gear === 'R' || gear === 'N';

export const isCharging = ({ chargingState }) =>
  chargingState === 'Charging' || chargingState === 'Starting';
