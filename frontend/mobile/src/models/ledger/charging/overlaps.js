import { least, sort } from 'd3-array';
import { isFromCar, recordedStart, sharedMs } from '@/models/ledger/recorded';
import { metresBetween } from '@/utils/geo';
import { HOUR_MS } from '@/utils/time';
import {
  atOwnTariff,
  isPooled,
  isSameName,
  roundKwh,
  wholeKwh,
} from './session';

// A bill is higher than the car's count by the charging losses, and typed figures and times are rounded.
export const SAME_CHARGE = { kwhShare: 0.25, metres: 1000, apartMs: HOUR_MS };
// What a typed or billed session leaves of an estimate is another charge only if it is more than this.
const ESTIMATE_ERROR = { kwh: 2, share: 0.1 };

const isKnownPlace = session =>
  session.geofenceId !== null && session.placedBy !== 'guess';

/** A station that the owner or a bill names is not the owner's home. */
const isElsewhere = (named, other) =>
  named.geofenceId === null &&
  named.stationName !== null &&
  isKnownPlace(other) &&
  other.siteType === 'home' &&
  !isSameName(named.stationName, other.stationName);

const placesDiffer = (one, other) =>
  (isKnownPlace(one) &&
    isKnownPlace(other) &&
    one.geofenceId !== other.geofenceId) ||
  (one.lat !== null &&
    other.lat !== null &&
    metresBetween(one, other) > SAME_CHARGE.metres) ||
  isElsewhere(one, other);

export const isAboutEqual = (oneKwh, otherKwh) =>
  Math.abs(oneKwh - otherKwh) <=
  Math.max(oneKwh, otherKwh) * SAME_CHARGE.kwhShare;

/** Whether a typed or billed session looks like a second record of one plug-in. Its energy may be unknown. */
const isSameCharge = (claim, other) =>
  !claim.separate &&
  !isPooled(other) &&
  (claim.kwh === null ||
    isAboutEqual(claim.kwh, other.kwh) ||
    (other.basis === 'partial' && other.kwh < claim.kwh));

const isCertainTwin = (claim, other) =>
  other.source !== 'gap' ||
  (claim.source === 'billed' && other.fastCharger) ||
  (isKnownPlace(other) && other.geofenceId === claim.geofenceId);

/** A car cannot charge twice at once, so a session that was seen also holds whatever else is said of its time. */
const canGiveShare = (claim, other) =>
  isPooled(other)
    ? sharedMs(claim, other) >= 0
    : other.source === 'readings' &&
      !claim.separate &&
      sharedMs(claim, other) > 0;

/** `{twin, givers}`: the session that a claim stands in for, or else those that it takes its share from. */
export function matchClaim(claim, others) {
  const nearby = others.filter(
    other =>
      other.kwh > 0 &&
      sharedMs(claim, other) >= -SAME_CHARGE.apartMs &&
      !placesDiffer(claim, other),
  );
  const givers = sort(
    nearby.filter(other => canGiveShare(claim, other)),
    other => (other.siteType === 'home') !== (claim.siteType === 'home'),
    other => -sharedMs(claim, other),
  );
  const twin = least(
    nearby.filter(other => isSameCharge(claim, other)),
    other => -sharedMs(claim, other),
  );
  const hasRoom = other =>
    isPooled(other) &&
    (other.kwh > claim.kwh || isAboutEqual(other.kwh, claim.kwh));
  return twin && (isCertainTwin(claim, twin) || !givers.some(hasRoom))
    ? { twin, givers: [] }
    : { twin: null, givers };
}

/** What a claim does not say of itself, the session that it stands in for does. */
function inherit(claim, twin) {
  const isUnplaced =
    claim.geofenceId === null &&
    claim.stationName === null &&
    claim.placedBy === null;
  const fields = [
    ...(claim.lat === null ? ['lat', 'lng'] : []),
    ...(claim.fastCharger === null ? ['fastCharger'] : []),
    ...(isUnplaced
      ? ['geofenceId', 'siteType', 'stationName', 'placedBy']
      : []),
    ...(isUnplaced && claim.costMinor === null
      ? ['pricePerKwh', 'currency', 'costMinor', 'costEdited']
      : []),
  ];
  fields.forEach(field => (claim[field] = twin[field]));
}

function deduct(claim, others) {
  const { twin, givers } = matchClaim(claim, others);
  if (twin) {
    inherit(claim, twin);
    twin.kwh = 0;
  }
  const errorKwh = Math.max(
    ESTIMATE_ERROR.kwh,
    claim.kwh * ESTIMATE_ERROR.share,
  );
  let openKwh = claim.kwh;
  for (const giver of givers) {
    const leftKwh = giver.kwh - openKwh;
    giver.kwh = leftKwh > errorKwh ? roundKwh(leftKwh) : 0;
    openKwh = -leftKwh;
    if (openKwh <= claim.kwh * SAME_CHARGE.kwhShare) {
      return;
    }
  }
}

/**
 * Makes each kWh count once among sessions that may describe the same charging. A bill stands; then comes what the
 * owner typed, and last the car. It starts from what each source recorded, so removing a session gives its share back.
 */
export function settleSessions(recorded) {
  const sessions = sort(recorded, recordedStart, session => session.id).map(
    session => ({
      ...session,
      recordedKwh: session.recordedKwh ?? session.kwh,
      kwh: wholeKwh(session),
    }),
  );
  const standing = source =>
    sessions.filter(session => session.source === source && session.kwh > 0);
  const fromCar = sessions.filter(isFromCar);
  const typed = standing('manual');

  standing('billed').forEach(bill => deduct(bill, typed));
  for (const claim of [...standing('billed'), ...standing('manual')]) {
    deduct(claim, fromCar);
  }
  return sessions.map(atOwnTariff);
}
