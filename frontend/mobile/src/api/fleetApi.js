import { isForeground } from '@/device/foreground';
import { apiError } from '@/models/status/apiErrors';
import { serviceAddresses } from './addresses';
import { send } from './send';

const KIND_BY_STATUS = {
  401: 'tokenRefused',
  402: 'publisherLimit',
  404: 'carGone',
  405: 'inService',
  408: 'carSilent',
  412: 'wrongRegion',
  423: 'accountLocked',
  // A bad reply from further upstream.
  424: 'outage',
  451: 'privacyBlocked',
  // A request that was closed on the way.
  499: 'outage',
  540: 'carError',
};

function fleetError({ status, data }) {
  // A body may be an object, plain text or empty.
  const text = JSON.stringify(data ?? '');
  if (status === 421) {
    // The token goes only to a region that this build names, whatever the reply suggests.
    const suggested = /use base URL: ([^\s,"]+)/.exec(text)?.[1];
    const { regions, regionUrls } = serviceAddresses();
    return apiError('wrongRegion', {
      region: regions.find(region => regionUrls[region] === suggested),
    });
  }
  if (text.includes('mobile_access_disabled')) {
    return apiError('mobileAccessOff');
  }
  if (text.includes('EXCEEDED_LIMIT')) {
    return apiError('publisherLimit');
  }
  if (status === 403) {
    return apiError('missingScope', {
      locationRefused: text.includes('vehicle_location'),
    });
  }
  return status in KIND_BY_STATUS ? apiError(KIND_BY_STATUS[status]) : null;
}

export const callFleet = ({ accessToken, region }, method, path) =>
  send(
    {
      method,
      url: `${serviceAddresses().regionUrls[region]}/api/1/${path}`,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
      },
      // The service answers 406 without that type, which axios drops unless the body is an untouched null.
      data: null,
      transformRequest: [],
    },
    fleetError,
  );

/** For the calls that reach the car itself. */
export async function callCar(access, method, path) {
  if (!isForeground()) {
    throw apiError('withheld');
  }
  return callFleet(access, method, path);
}
