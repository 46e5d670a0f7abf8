import { API_ERRORS, isOutage } from './apiErrors';
import { describeWait, waitEndsAtMs } from './rateLimit';

const offline = (message, remedy) => ({
  tone: 'warning',
  icon: 'cloud-off-outline',
  title: 'Offline',
  message: `${message} Showing what is stored.`,
  remedy,
  blocksRequests: true,
});

/** The notice for the first of `calls` that a 429 still binds, or null. */
function waitNotice(waits, calls, nowMs) {
  const call = calls.find(one => waitEndsAtMs(waits, one, nowMs) !== null);
  return call
    ? {
        tone: 'warning',
        icon: 'timer-sand',
        title: API_ERRORS.rateLimited.title,
        message: describeWait(
          call.kind,
          waitEndsAtMs(waits, call, nowMs),
          nowMs,
        ),
        blocksRequests: !['data', 'wake'].includes(call.kind),
      }
    : null;
}

// These are told from what is stored, for as long as they hold.
const STORED_FAILURES = ['reconnect', 'signedOut', 'rateLimited'];

function failureNotice(failure) {
  if (!failure || STORED_FAILURES.includes(failure.kind)) {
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

function disconnectedNotice(networkUp, { status }) {
  if (!networkUp) {
    return offline('This phone has no connection.');
  }
  return status === 'linked'
    ? null
    : {
        ...API_ERRORS[status],
        tone: 'warning',
        icon: 'link-variant-off',
        blocksRequests: true,
      };
}

/** The one `notice` to give about the link to a car, or null when all is well, and what the owner can still do. */
export function connectionTo(
  vehicleId,
  { networkUp, account, failure, nowMs },
) {
  const waiting = waitNotice(
    account.waits,
    [
      { kind: 'state', vehicleId },
      { kind: 'data', vehicleId },
      // A wait for new tokens matters only once a poll has run into it.
      ...(failure?.kind === 'rateLimited' ? [{ kind: 'token' }] : []),
      { kind: 'wake', vehicleId },
    ],
    nowMs,
  );
  const notices = [
    disconnectedNotice(networkUp, account),
    waiting?.blocksRequests && waiting,
    failureNotice(failure),
    waiting,
  ];
  const notice = notices.find(Boolean) ?? null;
  const canAsk = !notice?.blocksRequests;
  return { notice, canAsk, canWake: canAsk && waiting === null };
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
