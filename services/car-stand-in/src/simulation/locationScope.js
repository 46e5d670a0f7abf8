import { DEFAULT_ENDPOINTS } from './replies';

export const LOCATION_REFUSAL = 'Unauthorized missing scopes vehicle_location';

/** The endpoints that a data call gets with these scopes, or null if the whole call is refused. */
export function allowedEndpoints(asked = DEFAULT_ENDPOINTS, scopes) {
  if (scopes.includes('vehicle_location')) {
    return asked;
  }
  return asked.includes('location_data')
    ? null
    : asked.filter(endpoint => endpoint !== 'drive_state');
}
