import { Dependencies, Injectable } from '@nestjs/common';
import {
  allowedEndpoints,
  LOCATION_REFUSAL,
} from '../simulation/locationScope';
import { toWireJson } from '../simulation/replies';
import { fleetError } from '../wire/errors';
import { World } from '../world';

/** Answers the four calls with the bytes of a reply: a recording if there is one, else the simulation's. */
@Injectable()
@Dependencies(World)
export class FleetService {
  constructor(world) {
    this.world = world;
  }

  list(page = 1, askedPerPage = Infinity) {
    const { fleet, account } = this.world;
    const perPage = Math.min(askedPerPage, account.pageSize);
    const pages = Math.ceil(fleet.cars.length / perPage);
    const cars = fleet.cars.slice((page - 1) * perPage, page * perPage);
    return this.reply('list', null, {
      response: cars.map(car => car.summary()),
      pagination: {
        previous: page > 1 ? page - 1 : null,
        next: page < pages ? page + 1 : null,
        current: page,
        per_page: perPage,
        count: fleet.cars.length,
        pages,
      },
      count: cars.length,
    });
  }

  state(tag) {
    return this.ask('state', tag, car => car.summary());
  }

  data(tag, endpoints, scopes) {
    const allowed = allowedEndpoints(endpoints, scopes);
    if (!allowed) {
      throw fleetError(403, LOCATION_REFUSAL);
    }
    return this.ask('data', tag, car => car.data(allowed));
  }

  wake(tag) {
    return this.ask('wake', tag, car => car.wake());
  }

  ask(kind, tag, question) {
    const car = this.world.fleet.find(tag);
    if (!car) {
      throw fleetError(404);
    }
    const response = question(car);
    if (!response) {
      throw fleetError(408);
    }
    return this.reply(kind, car.profile.vin, { response });
  }

  reply(kind, vin, simulated) {
    return (
      this.world.fleet.recorded(kind, vin) ?? Buffer.from(toWireJson(simulated))
    );
  }
}
