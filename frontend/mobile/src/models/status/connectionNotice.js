import { formatMoment } from '@/utils/time';
import { API_ERRORS, isOutage } from './apiErrors';

const offline = (message, remedy) => ({
  tone: 'warning',
  icon: 'cloud-off-outline',
  title: 'Offline',
  message: `${message} Showing what is stored.`,
  remedy,
  blocksRequests: true,
});

/** The one thing to say about the link to the car, or null when all is well. */
export function connectionNotice({ networkUp, account, failure, nowMs }) {
  if (!networkUp) {
    return offline('This phone has no connection.');
  }
  if (account.status !== 'linked') {
    return {
      ...API_ERRORS[account.status],
      tone: 'warning',
      icon: 'link-variant-off',
      blocksRequests: true,
    };
  }
  if (account.waitingUntilMs > nowMs) {
    return {
      tone: 'warning',
      icon: 'timer-sand',
      title: API_ERRORS.rateLimited.title,
      message: `The car service asked the app to wait until ${formatMoment(account.waitingUntilMs, nowMs)}.`,
      blocksRequests: true,
    };
  }
  // These three are told from storage above, for as long as they hold.
  if (
    !failure ||
    ['reconnect', 'signedOut', 'rateLimited'].includes(failure.kind)
  ) {
    return null;
  }
  if (isOutage(failure.kind)) {
    return offline(failure.message, 'retry');
  }
  const {
    calm,
    title = 'Something went wrong',
    remedy,
  } = API_ERRORS[failure.kind] ?? {};
  return {
    tone: calm ? 'info' : 'error',
    title,
    message: failure.message,
    remedy,
  };
}

/** Whether a failure is still worth showing after a later poll that went well. */
export function outlasts(failure, { carState, read }) {
  if (read || isOutage(failure.kind)) {
    return false;
  }
  return carState === 'online'
    ? Boolean(failure.whileReading)
    : failure.kind === 'wakeTimedOut';
}
