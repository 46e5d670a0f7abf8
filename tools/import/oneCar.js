import { greatest } from 'd3-array';

const isCalled = (car, wanted) =>
  [car.name, car.vin, car.key].some(
    name => name?.toLowerCase() === wanted.toLowerCase(),
  );

const shareFile = (one, other) =>
  one.sources.some(({ file }) => other.sources.some(its => its.file === file));

const areTwoCars = (one, other) =>
  shareFile(one, other) ||
  [one, other].every(({ vin, readingCount }) => vin && readingCount > 0);

/**
 * The cars of a preview that are taken as one: the one `wanted`, or else the one with most readings,
 * and each other that the files do not show to be a second car.
 */
export function oneCarAmong(cars, wanted) {
  const size = ({ readingCount, feeCount }) => readingCount || feeCount / 1e6;
  const main = wanted
    ? cars.find(car => isCalled(car, wanted))
    : greatest(cars, size);
  if (!main) {
    throw new Error(`The files hold no car called “${wanted}”.`);
  }
  return cars
    .filter(car => car !== main)
    .sort((a, b) => size(b) - size(a))
    .reduce(
      (taken, car) =>
        taken.some(other => areTwoCars(car, other)) ? taken : [...taken, car],
      [main],
    );
}
