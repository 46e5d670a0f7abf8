import dayjs from 'dayjs';
import { settleSessions } from '@/models/ledger/charging/overlaps';
import { newSession, priceSession } from '@/models/ledger/charging/session';
import { enterReading, openBook, recordsIn } from '@/models/ledger/fold';
import { settleTrips } from '@/models/ledger/trips/overlaps';
import { newTrip } from '@/models/ledger/trips/trip';
import { decimalsOf, toMinor } from '@/utils/money';
import { PLACES } from './places';

// Orders of magnitude that make prices look familiar, not exchange rates. Any other currency counts as 1.
const UNITS_PER_DOLLAR = {
  AED: 4,
  BRL: 5,
  CLP: 900,
  CNY: 7,
  CZK: 22,
  DKK: 7,
  HKD: 8,
  HUF: 350,
  ILS: 4,
  INR: 85,
  ISK: 130,
  JPY: 150,
  KRW: 1400,
  MXN: 18,
  MYR: 4,
  NOK: 10,
  PHP: 57,
  PLN: 4,
  RON: 5,
  SEK: 10,
  THB: 34,
  TRY: 40,
  TWD: 32,
};

const localPrice = (usd, currency) =>
  Number(
    (usd * (UNITS_PER_DOLLAR[currency] ?? 1)).toFixed(decimalsOf(currency)),
  );

const ONE_OFF_EXPENSES = [
  { category: 'tires', usd: 65, note: 'Tire rotation' },
  { category: 'service', usd: 89, note: 'Cabin filter and wiper blades' },
  { category: 'parking', usd: 18, note: 'Airport garage' },
  { category: 'parking', usd: 12, note: 'City centre' },
  { category: 'other', usd: 24, note: 'Car wash' },
  { category: 'charging', usd: 13, note: 'Charging network membership' },
];

export const geofencesIn = currency =>
  Object.entries(PLACES)
    .filter(([, { charger }]) => charger)
    .map(([id, { name, lat, lng, charger }]) => ({
      id,
      name,
      lat,
      lng,
      radiusM: charger.fast ? 150 : 100,
      type: id === 'home' ? 'home' : 'public',
      pricePerKwh: localPrice(charger.usdPerKwh, currency),
      currency,
    }));

const tripsOf = ({ car: { vehicle }, drives }) =>
  drives.map(({ from, to, ...drive }, index) =>
    newTrip({
      ...drive,
      id: `${vehicle.id}-trip-${index}`,
      vehicleId: vehicle.id,
      startLat: from.lat,
      startLng: from.lng,
      endLat: to.lat,
      endLng: to.lng,
      source: 'readings',
    }),
  );

const sessionsOf = ({ car: { vehicle }, charges }, geofences) =>
  charges.map(({ place, ...charge }, index) =>
    priceSession(
      newSession({
        ...charge,
        id: `${vehicle.id}-charge-${index}`,
        vehicleId: vehicle.id,
        lat: place.lat,
        lng: place.lng,
        fastCharger: place.charger.fast,
        source: 'readings',
      }),
      geofences,
    ),
  );

/** A rarely read car's come from the app's own rules, as estimates. The others' are taken as lived, which is quicker. */
export function tripsAndSessionsOf(life, geofences) {
  const { car, readings } = life;
  if (!car.rarelyRead) {
    return {
      trips: tripsOf(life),
      chargeSessions: sessionsOf(life, geofences),
    };
  }
  const book = openBook({ vehicleId: car.vehicle.id, geofences });
  readings.forEach(reading => enterReading(book, reading));
  const { trips, sessions } = recordsIn(book);
  return {
    trips: settleTrips(trips),
    chargeSessions: settleSessions(sessions),
  };
}

export function expensesOf({ car }, { startMs, nowMs, currency, random }) {
  const premiums = [];
  for (
    let month = dayjs(nowMs).startOf('month');
    month >= startMs;
    month = month.subtract(1, 'month')
  ) {
    premiums.push({
      atMs: month.valueOf(),
      category: 'insurance',
      usd: car.monthlyInsuranceUsd,
      note: 'Monthly premium',
    });
  }
  const oneOffs = ONE_OFF_EXPENSES.map(expense => ({
    ...expense,
    atMs: random.between(startMs, nowMs),
  }));

  return [...premiums, ...oneOffs].map(({ atMs, usd, ...expense }, index) => ({
    ...expense,
    id: `${car.vehicle.id}-expense-${index}`,
    vehicleId: car.vehicle.id,
    date: dayjs(atMs).format('YYYY-MM-DD'),
    amountMinor: toMinor(localPrice(usd, currency), currency),
    currency,
  }));
}
