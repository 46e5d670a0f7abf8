// The glance is the one record that widgets and watches show. They keep it for days with no app running,
// so nothing in it is relative to now. It reaches lock screens, so it holds no VIN or position.
import { LINK_PREFIX } from '@/config/links';
import { allowanceFor, FREE_ENTITLEMENT } from '@/models/plan/allowance';
import { API_ERRORS } from '@/models/status/apiErrors';
import { knownAtMs } from '@/models/status/latestReading';
import { rangeToShowKm, WHEELS } from '@/models/status/reading';
import { describeCharge } from '@/models/status/statusWords';
import { badgeOf, WHEEL_NAMES } from '@/models/tires/tireWords';
import { capitalize, UNKNOWN } from '@/utils/text';
import { formatClock, formatDayAndMonth } from '@/utils/time';
import {
  formatDistance,
  formatPressure,
  formatTemperature,
} from '@/utils/units';
import { stagesFrom } from './stages';

export const WIDGET_SIZES = ['small', 'medium', 'large'];

const HEADLINE_FIELDS = ['rangeKm', 'socPct', 'chargingState'];

const stamp = ms => `${formatDayAndMonth(ms)} ${formatClock(ms)}`;
const shortcut = (label, path) => ({ label, link: LINK_PREFIX + path });

function fact(reading, field, { label, value, badges = [], warns }) {
  const carriedFromMs = reading.carriedFromMs[field];
  const notes = [...badges, carriedFromMs && stamp(carriedFromMs)];
  return {
    label,
    value: value ?? UNKNOWN,
    note: notes.filter(Boolean).join(', '),
    warns: warns ?? badges.length > 0,
  };
}

const cabinFacts = (reading, units) => [
  fact(reading, 'cabinC', {
    label: 'Cabin',
    value: formatTemperature(reading.cabinC, units),
  }),
  fact(reading, 'locked', {
    label: 'Doors',
    value: { true: 'Locked', false: 'Unlocked' }[reading.locked],
    warns: reading.locked === false,
  }),
  fact(reading, 'sentryOn', {
    label: 'Sentry',
    value: { true: 'On', false: 'Off' }[reading.sentryOn],
  }),
];

const tireFacts = (reading, alerts, units) =>
  WHEELS.map(wheel =>
    fact(reading, wheel, {
      label: capitalize(WHEEL_NAMES[wheel]),
      value: formatPressure(reading.tirePsi[wheel], units),
      badges: alerts.filter(alert => alert.wheel === wheel).map(badgeOf),
    }),
  );

function describeState({ vehicle, account, state }) {
  if (!vehicle.isDemo && account.status === 'reconnect') {
    return API_ERRORS.reconnect.title;
  }
  return state
    ? `${capitalize(state.carState)} · ${stamp(state.checkedAtMs)}`
    : 'Not checked';
}

function snapshotFrom(stored) {
  const { outlookFacts, alerts, settings, nowMs } = stored;
  const { reading } = outlookFacts;
  // The headline has room for one date, so it takes that of its oldest value.
  const takenAtMs = Math.min(
    ...HEADLINE_FIELDS.map(field => knownAtMs(reading, field)),
  );
  return {
    takenAtMs,
    asOf: `as of ${stamp(takenAtMs)}`,
    range: formatDistance(rangeToShowKm(reading), settings.units),
    charge: reading.socPct === null ? UNKNOWN : `${reading.socPct}%`,
    barPct: Math.round(reading.socPct ?? 0),
    // Told as from the far future, which leaves out a finishing time that would go stale.
    charging: describeCharge(reading, Infinity),
    stages: stagesFrom(outlookFacts, settings.units, nowMs),
    state: describeState(stored),
    cabin: cabinFacts(reading, settings.units),
    tires: tireFacts(reading, alerts, settings.units),
  };
}

function contentFrom(stored) {
  const { vehicle, account, outlookFacts } = stored;
  if (!vehicle || (!vehicle.isDemo && account.status === 'signedOut')) {
    return {
      title: 'EV Telemetry',
      notice: 'Open the app to connect your car.',
      snapshot: null,
    };
  }
  return {
    title: vehicle.isDemo
      ? `Demo: ${vehicle.displayName}`
      : vehicle.displayName,
    notice: outlookFacts
      ? ''
      : 'No data yet; open the app while the car is awake.',
    snapshot: outlookFacts && snapshotFrom(stored),
  };
}

/** By size, when it stops being part of the plan. A size that never does is left out. */
function locksFor({ allowance, entitlement, scope }) {
  const afterExpiry = entitlement.expiresAt
    ? allowanceFor(FREE_ENTITLEMENT, scope.isDemo)
    : allowance;
  return Object.fromEntries(
    WIDGET_SIZES.filter(size => !afterExpiry.widgetSizes.includes(size)).map(
      size => [
        size,
        allowance.widgetSizes.includes(size)
          ? Date.parse(entitlement.expiresAt)
          : 0,
      ],
    ),
  );
}

/** `stored` is the garage with `nowMs`, the `account` and the shown car's `outlookFacts`, `state` and open tire `alerts`. */
export const glanceFrom = stored => ({
  ...contentFrom(stored),
  link: `${LINK_PREFIX}cockpit`,
  shortcuts: [shortcut('Tires', 'tires'), shortcut('HUD', 'hud')],
  lockedFromMs: locksFor(stored),
  upgrade: shortcut(
    'This size is part of the paid plans. Tap to see them.',
    'plans',
  ),
});

export const isLocked = ({ lockedFromMs }, size, nowMs) =>
  nowMs >= (lockedFromMs[size] ?? Infinity);
