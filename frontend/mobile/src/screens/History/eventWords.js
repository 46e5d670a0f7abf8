import { greatest, groups, sum } from 'd3-array';
import dayjs from 'dayjs';
import { formatPercent } from '@/models/history/historyWords';
import { durationOf } from '@/models/history/spans';
import { geofenceAt, isApproximate } from '@/models/ledger/charging/session';
import { describeRoute } from '@/models/ledger/trips/tripPlaces';
import { formatEnergy } from '@/screens/Charging/chargingWords';
import { capitalize, formatNumber, joined } from '@/utils/text';
import {
  DAY_MS,
  formatClock,
  formatDuration,
  formatRoughDuration,
  formatWeekday,
} from '@/utils/time';
import { formatDistance } from '@/utils/units';

export const EVENT_KINDS = {
  drive: { label: 'Drove', icon: 'steering' },
  charge: { label: 'Charged', icon: 'lightning-bolt' },
  parked: { label: 'Parked', icon: 'parking' },
  unseen: { label: 'Not seen', icon: 'dots-horizontal' },
};

const NO_BREAK_SPACE = '\u00A0';

const inOneLine = parts => capitalize(parts.filter(Boolean).join(' · '));

/** "63 → 80%", or as much of that as is known. */
export function describeChange({ from, to }) {
  const [start, end] = [from, to].map(
    level => level && formatPercent(level.pct),
  );
  const about = [from, to].some(level => level?.measured === false)
    ? 'about '
    : '';
  if (start && end) {
    return about + (start === end ? end : `${formatNumber(from.pct)} → ${end}`);
  }
  return start ? `from ${about}${start}` : end && `to ${about}${end}`;
}

/** The day that it starts on is the heading's to name. */
function describeTimes({ startAtMs, endAtMs, estimated, kind }) {
  const start = formatClock(startAtMs);
  const endDay = dayjs(endAtMs).isSame(startAtMs, 'day')
    ? ''
    : `${formatWeekday(endAtMs)} `;
  const end = endDay + formatClock(endAtMs);
  if (estimated && kind !== 'unseen') {
    return start === end
      ? `before ${end}`
      : `some time between ${start} and ${end}`;
  }
  return start === end ? start : `${start} to ${end}`;
}

function describeDistance(trips, units) {
  const km = sum(trips, trip => trip.distanceKm);
  return formatDistance(km, units, km < 10 ? 1 : 0);
}

/** A sum is only as sure as the least sure of its sessions. */
const describeEnergy = sessions =>
  formatEnergy({
    ...(sessions.find(isApproximate) ?? sessions[0]),
    kwh: sum(sessions, session => session.kwh),
  });

function describeCharger({ stationName, placedBy, fastCharger }) {
  const place = stationName ?? (fastCharger && 'a fast charger');
  return place ? `${placedBy === 'guess' ? ', probably' : ''} at ${place}` : '';
}

const WORDS = {
  drive(event, { geofences, units, isOpen }) {
    const [trip] = event.trips;
    return {
      title: (isOpen(trip) && describeRoute(trip, geofences)) || 'Drove',
      notes: [[describeTimes(event), describeDistance(event.trips, units)]],
    };
  },
  charge: event => ({
    title: `Charged${describeCharger(event.sessions[0])}`,
    notes: [[describeTimes(event), describeEnergy(event.sessions)]],
  }),
  parked(event, { geofences }) {
    const place = geofenceAt(event, geofences);
    const ms = durationOf(event);
    return {
      icon: event.sentryOn ? 'cctv' : 'parking',
      title: [
        place ? `Parked at ${place.name}` : 'Parked',
        event.sentryOn && 'Sentry on',
        event.climateOn && 'climate on',
      ]
        .filter(Boolean)
        .join(', '),
      notes: [
        [
          describeTimes(event),
          (ms < DAY_MS ? formatDuration : formatRoughDuration)(ms),
        ],
      ],
    };
  },
  unseen(event, { units, nowMs }) {
    const { trips, sessions, startAtMs, endAtMs } = event;
    const notSeen = `Not seen for ${formatRoughDuration(durationOf(event)).replace(' ', NO_BREAK_SPACE)}`;
    const deeds = [
      trips.length > 0 && `drove ${describeDistance(trips, units)}`,
      sessions.length > 0 && 'charged',
    ].filter(Boolean);
    const times =
      endAtMs === nowMs
        ? `since ${formatClock(startAtMs)}`
        : describeTimes(event);
    return deeds.length === 0
      ? {
          title: notSeen,
          notes: [[times, event.wasCharging && 'last seen charging']],
        }
      : {
          icon: EVENT_KINDS[trips.length > 0 ? 'drive' : 'charge'].icon,
          title: capitalize(joined(deeds)),
          notes: [
            groups(sessions, describeCharger).map(
              ([charger, there]) => describeEnergy(there) + charger,
            ),
            [notSeen, times],
          ],
        };
  },
};

const linkTo = (tab, screen, { id }) => [
  tab,
  { screen, params: { id }, initial: false },
];

/** `{icon, title, change, notes}`, and as `link` the arguments that navigate to its largest charge, or else its trip. */
export function describeEvent(event, { openTripIds, ...context }) {
  const isOpen = ({ id }) => openTripIds?.includes(id) ?? true;
  const { notes, ...words } = WORDS[event.kind](event, { ...context, isOpen });
  const session = greatest(event.sessions, ({ kwh }) => kwh);
  const trip = event.trips.find(isOpen);
  return {
    icon: EVENT_KINDS[event.kind].icon,
    ...words,
    change: describeChange(event),
    notes: notes.map(inOneLine).filter(Boolean),
    link: session
      ? linkTo('ChargingTab', 'Session', session)
      : trip && linkTo('TripsTab', 'Trip', trip),
  };
}
