import { MODEL_3, MODEL_Y, OLD_MODEL_S } from '../simulation/profiles';
import { SimulatedCar } from '../simulation/simulatedCar';

const OWN_CARS = [MODEL_Y, MODEL_3, OLD_MODEL_S];

const recordingKey = (kind, vin) => (kind === 'list' ? kind : `${kind} ${vin}`);

/** The account's cars, and the recorded replies that speak in their place. */
export class Fleet {
  recordings = new Map();
  controlled = new Set();

  constructor(now) {
    this.now = now;
    this.cars = OWN_CARS.map(profile => new SimulatedCar(profile, now));
  }

  /** `tag` is a VIN or an id. */
  find(tag) {
    return this.cars.find(({ profile }) =>
      [profile.vin, profile.id].includes(tag),
    );
  }

  /** Like `find`, for a caller who then decides what the car does. */
  takeControl(tag) {
    const car = this.find(tag);
    this.controlled.add(car);
    return car;
  }

  /** However late someone signs in, the first car is awake for them, unless they arranged otherwise. */
  greetNewcomer() {
    const [first] = this.cars;
    if (!this.controlled.has(first)) {
      first.setState('online');
    }
  }

  /** Serves `bytes` for a kind of call from now on. The `cars` that it speaks of join the account. */
  play({ kind, cars, bytes }) {
    for (const described of cars) {
      if (!this.find(described.vin)) {
        this.cars.push(
          new SimulatedCar({ ...MODEL_Y, ...described }, this.now),
        );
      }
      this.takeControl(described.vin).setState(described.state);
    }
    this.recordings.set(recordingKey(kind, cars[0]?.vin), bytes);
  }

  /** The cars that recordings brought leave with them, or they would report another car's figures. */
  clearRecordings() {
    this.recordings.clear();
    this.cars = this.cars.slice(0, OWN_CARS.length);
  }

  recorded(kind, vin) {
    return this.recordings.get(recordingKey(kind, vin));
  }
}
