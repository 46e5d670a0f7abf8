// The maker's servers answer these two calls themselves, so neither disturbs the car.
import { array, number, object, string } from 'yup';
import { modelOf, yearOf } from '@/models/garage/vin';
import { apiError } from '@/models/status/apiErrors';
import { callFleet } from './fleetApi';
import { readBody } from './send';

const MAX_PAGES = 10;

const summary = object({
  vin: string()
    .matches(/^[A-Z0-9]{17}$/)
    .required(),
  display_name: string().trim().nullable(),
  state: string().nullable(),
});
const stateReply = object({ response: summary.required() });
const listReply = object({
  response: array(summary).required(),
  pagination: object({ next: number().nullable() }).nullable(),
});

/** 'online', 'asleep' or 'offline'. */
export async function fetchCarState(access, vin) {
  const { response } = await readBody(
    stateReply,
    await callFleet(access, 'GET', `vehicles/${vin}`),
  );
  if (response.vin !== vin) {
    throw apiError('unreadable');
  }
  return ['online', 'asleep'].includes(response.state)
    ? response.state
    : 'offline';
}

export async function fetchCars(access) {
  const summaries = [];
  for (let page = 1; page <= MAX_PAGES; page++) {
    const { response, pagination } = await readBody(
      listReply,
      await callFleet(access, 'GET', `vehicles?page=${page}`),
    );
    summaries.push(...response);
    if (!pagination?.next) {
      break;
    }
  }
  return summaries.map(({ vin, display_name }) => ({
    id: vin,
    displayName: display_name || modelOf(vin),
    model: modelOf(vin),
    year: yearOf(vin),
  }));
}
