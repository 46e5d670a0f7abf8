import { group } from 'd3-array';
import { hasVin, modelOf } from '@/models/garage/vin';

// Two answers for a car in the files, beside a vehicle's id.
export const NEW_CAR = 'new';
export const LEFT_OUT = '';

const UNNAMED = 'unnamed';
const LONGEST_NAME = 40;

// Owners often blot the VIN out with one letter.
function vinIn({ vin }) {
  const text = vin?.toUpperCase() ?? '';
  return /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{17}$/.test(text) ? text : null;
}

const aliasOf = car => car.id ?? car.vin ?? car.name;

/** Some rows lack the VIN, or every name, that their neighbours have. */
function keyOf({ car, file }, sources) {
  const named = sources.filter(other => aliasOf(other.car));
  if (!aliasOf(car)) {
    const neighbours = named.filter(other => other.file === file);
    const keys = new Set(neighbours.map(other => keyOf(other, sources)));
    return keys.size === 1 ? [...keys][0] : UNNAMED;
  }
  const alike = named
    .map(other => other.car)
    .filter(other =>
      car.id ? other.id === car.id : car.name && other.name === car.name,
    );
  return (
    [car, ...alike].map(vinIn).find(Boolean) ??
    aliasOf(alike.find(({ id }) => id) ?? car)
  );
}

/** The cars that files tell of: `{key, vin, name, sources}`. Each source gains its `file`. */
export function carsIn(files) {
  const sources = files.flatMap(file =>
    file.sources.map(source => ({ ...source, file })),
  );
  return [...group(sources, source => keyOf(source, sources))].map(
    ([key, own]) => {
      const vin = own.map(({ car }) => vinIn(car)).find(Boolean) ?? null;
      const name = own.findLast(({ car }) => car.name)?.car.name;
      return {
        key,
        vin,
        name: name?.slice(0, LONGEST_NAME) ?? (vin && modelOf(vin)),
        sources: own,
      };
    },
  );
}

/**
 * What a car in the files may be, as `{id, name}`: one of the owner's `vehicles`, another of the files' `cars`,
 * or a new one, which comes last. With one choice there is nothing to ask.
 */
export function choicesFor({ vin }, cars, vehicles) {
  const owned = vehicles.map(({ id, displayName }) => ({
    id,
    name: displayName,
  }));
  const ownedWith = wanted => owned.find(({ id }) => id === wanted);
  const fresh = { id: vin ?? NEW_CAR, name: 'A new car' };
  if (vin) {
    return ownedWith(vin)
      ? [ownedWith(vin)]
      : [...owned.filter(car => !hasVin(car)), fresh];
  }
  const arriving = cars
    .filter(car => car.vin && !ownedWith(car.vin))
    .map(car => ({ id: car.vin, name: car.name }));
  return [...owned, ...arriving, fresh];
}

/** The choice for each car, by its key, wherever there is only one likely one. */
export const likelyChoices = (cars, vehicles) =>
  Object.fromEntries(
    cars.map(car => {
      const choices = choicesFor(car, cars, vehicles);
      const rivals = cars.filter(other => !other.vin === !car.vin);
      const isLikely = choices.length <= (rivals.length > 1 ? 1 : 2);
      return [car.key, isLikely ? choices[0].id : null];
    }),
  );
