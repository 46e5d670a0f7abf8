// The stand-in's simulated cars behind axios, with no socket, for tests that run on a clock of their own.
import axios from 'axios';
import { clock } from '@/device/clock';
import { openAccount } from '@/services/account/accountService';
import { HOUR_MS } from '@/utils/time';
import { SimulatedCar } from '../../../services/car-stand-in/src/simulation/simulatedCar';

export * from '../../../services/car-stand-in/src/simulation/profiles';

const TOKEN_LIFE_S = 8 * 3600;
const KINDS = { vehicle_data: 'data', wake_up: 'wake' };

const ok = data => ({ status: 200, data });

function describeRequest(url) {
  const [, vin, call] = /vehicles\/(\w+)\/?(\w*)/.exec(url) ?? [];
  return {
    kind: vin ? (KINDS[call] ?? 'state') : 'token',
    vin,
    atMs: clock.now(),
  };
}

export const linkToCloud = () =>
  openAccount({
    tokens: {
      accessToken: 'access',
      refreshToken: 'refresh',
      expiresAtMs: clock.now() + 8 * HOUR_MS,
    },
    region: 'na',
    mayLocate: true,
  });

/** Set `intercept(request, reply)` to delay or replace a `{status, data, headers}` reply. */
export function startCarCloud(profiles) {
  const cars = Object.fromEntries(
    profiles.map(profile => [
      profile.vin,
      new SimulatedCar(profile, () => clock.now()),
    ]),
  );
  const cloud = {
    cars,
    log: [],
    count: kind => cloud.log.filter(request => request.kind === kind).length,
    intercept: (request, reply) => reply,
  };
  const replies = {
    state: car => ok({ response: car.summary() }),
    wake: car => ok({ response: car.wake() }),
    data(car) {
      const response = car.data();
      return response ? ok({ response }) : { status: 408 };
    },
    token: () =>
      ok({
        accessToken: `access${cloud.log.length}`,
        refreshToken: `refresh${cloud.log.length}`,
        expiresInS: TOKEN_LIFE_S,
      }),
  };

  axios.defaults.adapter = async ({ url }) => {
    const request = describeRequest(url);
    cloud.log.push(request);
    return {
      headers: {},
      ...(await cloud.intercept(
        request,
        replies[request.kind](cars[request.vin]),
      )),
    };
  };
  return cloud;
}
