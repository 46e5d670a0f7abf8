// The stand-in's simulated cars behind axios, with no socket, for tests that run on a clock of their own.
import axios from 'axios';
import { clock } from '@/device/clock';
import { openAccount } from '@/services/account/accountService';
import { SECOND_MS } from '@/utils/time';
import {
  allowedEndpoints,
  LOCATION_REFUSAL,
} from '../../../services/car-stand-in/src/simulation/locationScope';
import { SimulatedCar } from '../../../services/car-stand-in/src/simulation/simulatedCar';

export * from '../../../services/car-stand-in/src/simulation/profiles';

const TOKEN_LIFE_S = 8 * 3600;
const KINDS = { vehicle_data: 'data', wake_up: 'wake' };

const ok = data => ({ status: 200, data });

const accessTokenWith = claims =>
  `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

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
      issuedAtMs: clock.now(),
      expiresAtMs: clock.now() + TOKEN_LIFE_S * SECOND_MS,
    },
    region: 'na',
    mayLocate: true,
  });

/** Set `intercept(request, reply)` to delay or replace a `{status, data, headers}` reply, and `scopes` to change the owner's consent. */
export function startCarCloud(profiles) {
  const cars = Object.fromEntries(
    profiles.map(profile => [
      profile.vin,
      new SimulatedCar(profile, () => clock.now()),
    ]),
  );
  const cloud = {
    cars,
    scopes: ['vehicle_device_data', 'vehicle_location'],
    log: [],
    count: kind => cloud.log.filter(request => request.kind === kind).length,
    intercept: (request, reply) => reply,
  };
  const replies = {
    state: car => ok({ response: car.summary() }),
    wake: car => ok({ response: car.wake() }),
    data(car, url) {
      const asked = new URL(url).searchParams.get('endpoints').split(';');
      const endpoints = allowedEndpoints(asked, cloud.scopes);
      if (!endpoints) {
        return { status: 403, data: { error: LOCATION_REFUSAL } };
      }
      const response = car.data(endpoints);
      return response ? ok({ response }) : { status: 408 };
    },
    token: () =>
      ok({
        accessToken: accessTokenWith({
          jti: cloud.log.length,
          scp: cloud.scopes,
        }),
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
        replies[request.kind](cars[request.vin], url),
      )),
    };
  };
  return cloud;
}
