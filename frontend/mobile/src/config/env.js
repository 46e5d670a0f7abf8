import {
  BROKER_URL,
  CAR_API_CN,
  CAR_API_EU,
  CAR_API_NA,
  CLIENT_ID,
  MAPS_API_KEY,
  REDIRECT_URL,
  SIGN_IN_URL,
} from '@env';

/** The publisher's car service, or null in a build that names none. */
export const configuredService = CLIENT_ID
  ? {
      clientId: CLIENT_ID,
      brokerUrl: BROKER_URL,
      signInUrl: SIGN_IN_URL,
      redirectUrl: REDIRECT_URL,
      regionUrls: { na: CAR_API_NA, eu: CAR_API_EU, cn: CAR_API_CN },
    }
  : null;

export const mapsApiKey = MAPS_API_KEY || null;
