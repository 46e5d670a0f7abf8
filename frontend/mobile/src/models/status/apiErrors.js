import { UserFacingError } from '@/utils/errors';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

const STORED = 'Stored readings stay on this phone.';

/**
 * Every way that a call can fail, in the owner's words. `retryMs` is how long the app waits before it
 * asks again unprompted, where that is longer than usual; `remedy` is the button that can help.
 */
export const API_ERRORS = {
  unreachable: {
    title: 'Offline',
    message: 'The car service cannot be reached.',
    remedy: 'retry',
  },
  outage: {
    title: 'Offline',
    message: 'The car service is not answering properly just now.',
    remedy: 'retry',
  },
  rateLimited: {
    title: 'Too many requests',
    message: 'The car service asked the app to wait.',
  },
  reconnect: {
    title: 'Reconnect your car account',
    message: `The sign-in has expired or was withdrawn. ${STORED}`,
    remedy: 'signIn',
  },
  renewalRefused: {
    title: 'Reconnect your car account',
    message: `The car service keeps refusing to renew the sign-in. ${STORED}`,
    remedy: 'signIn',
    retryMs: 15 * MINUTE_MS,
  },
  signedOut: {
    title: 'Signed out',
    message: `Connect your car account to get new readings. ${STORED}`,
    remedy: 'signIn',
  },
  tokenRefused: {
    title: 'Sign-in not accepted',
    message:
      'The car service did not accept the sign-in, even once it was renewed.',
    remedy: 'signIn',
    retryMs: 15 * MINUTE_MS,
  },
  missingScope: {
    title: 'Permission missing',
    message:
      'Your car account has not allowed this. Sign in again and allow vehicle information.',
    remedy: 'signIn',
    retryMs: HOUR_MS,
  },
  wakeNotAllowed: {
    title: 'Waking is not allowed',
    message:
      'Your car account does not let this app wake the car. Open a door, or wake it from the Tesla app.',
  },
  wakeTimedOut: {
    title: 'The car did not wake in time',
    message:
      'It may have poor signal. One wake was sent, and the app will not send another unless you ask.',
  },
  carSilent: {
    title: 'The car did not answer',
    message: 'It may be falling asleep or have poor signal.',
    calm: true,
  },
  carError: {
    title: 'The car reported an error',
    message: 'This usually passes. Try again in a few minutes.',
  },
  mobileAccessOff: {
    title: 'Mobile access is off',
    message:
      'Turn on Allow Mobile Access under Safety on the car’s screen, then refresh.',
    retryMs: 15 * MINUTE_MS,
  },
  inService: {
    title: 'The car is in service',
    message: 'It shares no data until the service visit ends.',
    calm: true,
    retryMs: 15 * MINUTE_MS,
  },
  carGone: {
    title: 'Car not found',
    message: `This car is not on the connected account. ${STORED}`,
    remedy: 'signIn',
    retryMs: HOUR_MS,
  },
  accountLocked: {
    title: 'Account locked',
    message: 'Tesla has locked this account. Its support can unlock it.',
    retryMs: HOUR_MS,
  },
  privacyBlocked: {
    title: 'Data withheld',
    message: 'Privacy rules keep the car service from sharing this car’s data.',
    retryMs: HOUR_MS,
  },
  publisherLimit: {
    title: 'Live data is paused',
    message:
      'This app has reached its billing limit with the car service. Nothing is wrong with your car or account.',
    retryMs: 15 * MINUTE_MS,
  },
  wrongRegion: {
    title: 'Region not served',
    message: 'This app is not registered in your account’s region.',
    retryMs: HOUR_MS,
  },
  badRequest: {
    title: 'Request not understood',
    message:
      'The car service turned down the app’s request. An update of the app may be needed.',
    retryMs: 15 * MINUTE_MS,
  },
  unreadable: {
    title: 'Reply not understood',
    message:
      'The car service sent something that the app could not read, so nothing was stored.',
  },
  notConfigured: {
    title: 'No car service',
    message:
      'This build has no https addresses for the car service, so it cannot connect a car.',
    retryMs: HOUR_MS,
  },
  withheld: {
    title: 'Not sent',
    message: 'The app was interrupted, so the request was not sent.',
    calm: true,
  },
};

export const apiError = (kind, details) =>
  new UserFacingError(API_ERRORS[kind].message, { kind, ...details });

/** Whether a failure is the network's or the service's, and so likely to pass. */
export const isOutage = kind => API_ERRORS[kind]?.remedy === 'retry';
