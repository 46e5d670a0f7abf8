import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';
import { DAY_TRIPS, PLACES } from './places';

const PAUSE_MS = 6 * MINUTE_MS;
const PLUGS_IN_BELOW = 0.6;
const DAY_TRIP_EVERY_WEEKS = 3;

// A step starts at its `hour`, or as soon as the one before it allows.
const go = (to, hour = 0) => ({ kind: 'drive', to, hour });
const look = hour => ({ kind: 'look', hour });
const plugIn = ({ below = PLUGS_IN_BELOW, hours = Infinity } = {}) => ({
  kind: 'charge',
  hour: 0,
  below,
  atMostMs: hours * HOUR_MS,
});

function workday({ workplace }, random) {
  const leavesAt = random.between(16.8, 17.8);
  const errand = random.pick([PLACES.gym, PLACES.market]);
  return [
    go(workplace, random.between(7.4, 8.4)),
    look(random.between(12, 13.2)),
    ...(random.chance(0.3)
      ? [go(errand, leavesAt), go(PLACES.home, leavesAt + 1.5)]
      : [go(PLACES.home, leavesAt)]),
  ];
}

function dayOff(random) {
  const outing = random.pick([PLACES.market, PLACES.cinema, PLACES.park]);
  const leavesAt = random.between(9.5, 14);
  return [
    go(outing, leavesAt),
    ...(outing.charger ? [plugIn({ below: 0.66, hours: 1.2 })] : []),
    go(PLACES.home, leavesAt + random.between(2.2, 3.5)),
  ];
}

const dayTrip = ({ destination, chargingStop }, random) => [
  go(destination, random.between(8, 9.2)),
  go(chargingStop, random.between(14.5, 16)),
  plugIn(),
  go(PLACES.home),
];

function dayTripOn(day, { car, nowMs }) {
  // The year staggers the cars, so that they go out on different weekends.
  const week = Math.floor(day / (7 * DAY_MS)) + car.vehicle.year;
  const due =
    day.day() === 6 &&
    week % DAY_TRIP_EVERY_WEEKS === 0 &&
    nowMs - day > 5 * DAY_MS;
  return due
    ? DAY_TRIPS[(week / DAY_TRIP_EVERY_WEEKS) % DAY_TRIPS.length]
    : null;
}

function daytimeOn(day, state, random) {
  const trip = dayTripOn(day, state);
  if (trip) {
    return dayTrip(trip, random);
  }
  return [0, 6].includes(day.day())
    ? dayOff(random)
    : workday(state.car, random);
}

function planSteps(state, random) {
  const steps = [];
  let day = dayjs(state.startMs).startOf('day');
  while (day < state.nowMs) {
    const tomorrow = day.add(1, 'day');
    for (const step of [
      ...daytimeOn(day, state, random),
      plugIn(dayTripOn(tomorrow, state) ? { below: 0.78 } : {}),
      look(random.between(21.8, 22.8)),
    ]) {
      steps.push({ ...step, atMs: day + step.hour * HOUR_MS });
    }
    day = tomorrow;
  }
  return steps;
}

/** Takes each step that is over by `untilMs`, and starts no charge after `chargesUntilMs`. */
function followRoutine(simulated, random, untilMs, chargesUntilMs = untilMs) {
  const { state } = simulated;
  for (const step of planSteps(state, random)) {
    const startMs = Math.max(step.atMs, state.atMs + PAUSE_MS);
    const route = step.to && simulated.routeTo(step.to);
    const charges = state.level < step.below && startMs < chargesUntilMs;
    const { durationMs = 0 } =
      (charges ? simulated.chargeToLimit() : route) ?? {};
    if (startMs + durationMs > untilMs) {
      return;
    }
    simulated.parkUntil(startMs);
    if (route) {
      simulated.drive(route);
    } else if (charges) {
      simulated.charge(step.atMostMs);
    } else if (step.kind === 'look') {
      simulated.read();
    }
  }
}

function endAtRest(simulated, random) {
  followRoutine(simulated, random, simulated.state.nowMs - 40 * MINUTE_MS);
}

function endGuarding(simulated, random) {
  const { state } = simulated;
  endAtRest(simulated, random);
  state.sentryOn = true;
  simulated.read();
  simulated.parkUntil(state.nowMs);
  simulated.read();
}

/** Brings the car home by `byMs` in need of a charge, and gives that charge's length. */
function comeHomeLow(simulated, random, byMs) {
  const { state } = simulated;
  followRoutine(simulated, random, byMs - HOUR_MS, state.nowMs - 2.5 * DAY_MS);
  if (state.place !== PLACES.home) {
    simulated.parkUntil(byMs - HOUR_MS + PAUSE_MS);
    simulated.drive(simulated.routeTo(PLACES.home));
  }
  return simulated.chargeToLimit().durationMs;
}

function endCharging(simulated, random) {
  const { state } = simulated;
  const { nowMs } = state;
  const durationMs = comeHomeLow(simulated, random, nowMs - HOUR_MS);
  simulated.parkUntil(nowMs - Math.min(50 * MINUTE_MS, 0.4 * durationMs));
  simulated.charge(nowMs - state.atMs);
}

function endCharged(simulated, random) {
  const pluggedInAtMs = simulated.state.nowMs - 6 * HOUR_MS;
  comeHomeLow(simulated, random, pluggedInAtMs);
  simulated.parkUntil(pluggedInAtMs);
  simulated.charge(Infinity);
}

const ENDINGS = {
  charged: endCharged,
  offline: endAtRest,
  guarding: endGuarding,
  charging: endCharging,
};

/** Lives a simulated car's days, so that at any hour of any day they finish on its `ending`. */
export const liveUntilNow = (simulated, random) =>
  ENDINGS[simulated.state.car.ending](simulated, random);
