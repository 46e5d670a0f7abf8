// The silent notices that tell an owner when opening the app is worth it.
import dayjs from 'dayjs';
import { formatAge, formatMoment, HOUR_MS } from '@/utils/time';
import { readPolicy } from './readPolicy';

export const NOTICES_A_DAY = 4;
export const NOTICE_HOURS = { from: 8, until: 22 };

const WORTH_UPDATING_MS = HOUR_MS;
const BETWEEN_AWAKE_NOTICES_MS = 4 * HOUR_MS;
const LONG_AWAKE_MS = 3 * HOUR_MS;
// Longer than the night, so that a charge that ends in it is told of in the morning.
const CHARGE_IS_NEWS_MS = 12 * HOUR_MS;

const sentSince = (sent, sinceMs, kind) =>
  sent.some(
    notice => notice.atMs >= sinceMs && (!kind || notice.kind === kind),
  );

function chargeDone({ vehicle, outlook, sent, nowMs }) {
  const endedAtMs = outlook?.chargeEndsAtMs ?? Infinity;
  const due =
    nowMs >= endedAtMs &&
    nowMs - endedAtMs < CHARGE_IS_NEWS_MS &&
    outlook.doubt?.reason !== 'chargeCutShort' &&
    !sentSince(sent, outlook.measuredAtMs, 'chargeDone');
  return (
    due && {
      kind: 'chargeDone',
      title: `${vehicle.displayName}: the charge should be done`,
      body: `An estimate: it was due to reach ${outlook.chargeToPct}% by ${formatMoment(endedAtMs, nowMs)}.`,
    }
  );
}

/** When the charge that explains an awake car ends, if one has started. */
const chargingUntilMs = ({ outlook, nowMs }) =>
  outlook?.chargeStartsAtMs <= nowMs ? (outlook.chargeEndsAtMs ?? 0) : 0;

function awakeLong(facts) {
  const { vehicle, state, reading, sent, nowMs } = facts;
  const due =
    state?.carState === 'online' &&
    state.checkedAtMs - Math.max(state.sinceMs, chargingUntilMs(facts)) >=
      LONG_AWAKE_MS &&
    !sentSince(sent, state.sinceMs, 'awakeLong');
  return (
    due && {
      kind: 'awakeLong',
      title: `${vehicle.displayName} has been awake for ${Math.floor((nowMs - state.sinceMs) / HOUR_MS)} hours`,
      body: reading?.sentryOn
        ? 'Sentry was on when it was last read, and that uses charge. Tap to update.'
        : 'That uses charge unless it is plugged in. Tap to see why.',
    }
  );
}

function awake(facts) {
  const { vehicle, state, pace, reading, sent, nowMs } = facts;
  const due =
    readPolicy({ vin: vehicle.id, state, pace, nowMs, cause: 'opening' })
      .read &&
    nowMs - (reading?.takenAtMs ?? 0) >= WORTH_UPDATING_MS &&
    nowMs >= chargingUntilMs(facts) &&
    !sentSince(sent, nowMs - BETWEEN_AWAKE_NOTICES_MS);
  return (
    due && {
      kind: 'awake',
      title: `${vehicle.displayName} is awake: tap to update`,
      body: reading
        ? `It was last read ${formatAge(reading.takenAtMs, nowMs)}.`
        : 'It has not been read yet.',
    }
  );
}

/**
 * The notice that is due for a car, as `{kind, title, body}`, or null. The facts are its `vehicle`, stored `reading`,
 * `pace` and `outlook`; its `state` if that was just checked, else null; and every car's notices `sent` so far,
 * as `{vehicleId, kind, atMs}`.
 */
export function statusNoticeDue(facts) {
  const { vehicle, sent, nowMs } = facts;
  const now = dayjs(nowMs);
  const allowed =
    now.hour() >= NOTICE_HOURS.from &&
    now.hour() < NOTICE_HOURS.until &&
    sent.filter(({ atMs }) => now.isSame(atMs, 'day')).length < NOTICES_A_DAY;
  const car = {
    ...facts,
    // One dated in the future, by a wrong clock, would hold back all others until then.
    sent: sent.filter(
      ({ vehicleId, atMs }) => vehicleId === vehicle.id && atMs <= nowMs,
    ),
  };
  return (allowed && (chargeDone(car) || awakeLong(car) || awake(car))) || null;
}

/** Whether a car's last notice says that it is awake, and it no longer is. */
export function isNoticeOutdated({ vehicle, state, sent }) {
  const last = sent.findLast(({ vehicleId }) => vehicleId === vehicle.id);
  return (
    ['awake', 'awakeLong'].includes(last?.kind) && state?.carState !== 'online'
  );
}
