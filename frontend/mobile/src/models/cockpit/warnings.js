import { LOW_PCT } from '@/models/outlook/outlook';
import { knownAtMs } from '@/models/status/latestReading';
import { isCharging, isDriving } from '@/models/status/reading';
import { describeOpenings } from '@/models/status/statusWords';

const VERY_LOW_PCT = 10;

function lowCharge(reading, outlook) {
  const estimated = outlook.estimated && !outlook.mayHaveChanged;
  const socPct = estimated ? outlook.socPct : reading.socPct;
  const charging =
    isCharging(reading) && outlook.doubt?.reason !== 'chargeCutShort';
  // Also in doubt, a level that a charge was to lift is no longer the one to warn of.
  const charged = outlook.socPct > LOW_PCT;
  if (socPct === null || socPct > LOW_PCT || charging || charged) {
    return null;
  }
  return {
    tone: socPct <= VERY_LOW_PCT ? 'error' : 'warning',
    icon: 'battery-alert-variant-outline',
    badge: 'Low charge',
    title: `Low charge: ${estimated ? 'probably ' : ''}${socPct}%`,
    seenAtMs: estimated ? null : knownAtMs(reading, 'socPct'),
  };
}

function standsOpen(reading) {
  const title = describeOpenings(reading);
  return (
    title && {
      tone: 'warning',
      icon: 'car-door',
      badge: title,
      title,
      seenAtMs: reading.takenAtMs,
    }
  );
}

const leftUnlocked = reading =>
  reading.locked === false &&
  !reading.userPresent &&
  !isDriving(reading) && {
    tone: 'warning',
    icon: 'lock-open-alert-outline',
    badge: 'Left unlocked',
    title: 'Left unlocked',
    seenAtMs: knownAtMs(reading, 'locked'),
  };

/** What needs the owner, as `{tone, icon, title, badge, seenAtMs}`. An estimate was seen at no time. */
export const warningsAbout = (reading, outlook) =>
  [lowCharge, standsOpen, leftUnlocked]
    .map(warn => warn(reading, outlook))
    .filter(Boolean);
