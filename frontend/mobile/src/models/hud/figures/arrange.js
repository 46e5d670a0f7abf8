// A figure is a `value`, an optional `unit` and a `label`. It may have a `share` of the battery for its
// meter, and a `mark`, the icon of something to heed. One from the car has an `age`, shown once it `isStale`.
import { drivenMs } from '@/models/hud/drive';
import { WHEEL_NAMES } from '@/models/tires/tireWords';
import { carFigures, clockFigure } from './carFigures';
import { driveFigures } from './driveFigures';

/** What the owner can choose for each large figure. */
export const FIGURE_NAMES = {
  auto: 'Automatic',
  range: 'Range',
  charge: 'Battery',
  paceRange: 'Range at this pace',
  consumption: 'Consumption',
  arrivalCharge: 'Charge on arrival',
  routeLeft: 'Distance left',
  arrivalTime: 'Arrival time',
  distance: 'Distance driven',
  time: 'Driving time',
};

// Each list is in order of preference.
const DRIVE = ['distance', 'time', 'average', 'top'];
const AUTOMATIC = [
  ['range', 'charge', ...DRIVE],
  ['arrivalCharge', 'paceRange', ...DRIVE],
];
const SMALL = ['arrivalCharge', 'routeLeft', 'arrivalTime', ...DRIVE];

function chooseLarge(figures, chosenIds) {
  const ids = chosenIds.map(id => (id in figures ? id : null));
  const isFree = id =>
    id in figures && !figures[id].isPending && !ids.includes(id);
  AUTOMATIC.forEach(
    (preferred, slot) => (ids[slot] ??= preferred.find(isFree)),
  );
  return ids;
}

function tireMark(alerts) {
  const wheels = [
    ...new Set(
      alerts.filter(alert => !alert.dismissed).map(({ wheel }) => wheel),
    ),
  ];
  if (wheels.length === 0) {
    return null;
  }
  const [value, label] =
    wheels.length === 1
      ? ['Tire', WHEEL_NAMES[wheels[0]]]
      : ['Tires', `${wheels.length} to check`];
  return { value, label, mark: 'car-tire-alert' };
}

/**
 * Everything around the speed: two `large` figures, the `small` ones in order of importance, the `clock`,
 * and where there are any the `battery` with its age and a `tires` mark. `car` is null with no reading.
 */
export function arrangeFigures(readout, car, { unit, figureIds }, nowMs) {
  const figures = {
    ...driveFigures(readout, unit),
    ...(car &&
      carFigures(car, {
        unit,
        nowMs,
        drivenMs: drivenMs(readout.drive),
      })),
  };
  const largeIds = chooseLarge(figures, figureIds);
  const smallIds = SMALL.filter(id => id in figures && !largeIds.includes(id));
  function figureOf(id) {
    const { label, age, isStale } = figures[id];
    return {
      id,
      share: null,
      ...figures[id],
      label: isStale ? `${label}, ${age}` : label,
    };
  }
  const { charge } = figures;

  return {
    large: largeIds.map(figureOf),
    small: smallIds.map(figureOf),
    clock: clockFigure(nowMs),
    battery: charge && {
      ...charge,
      label: `${car.isDemo ? 'demo car' : charge.label}, ${charge.age}`,
    },
    tires: car && tireMark(car.tireAlerts),
  };
}
