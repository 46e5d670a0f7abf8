import {
  LONGEST_RUN_S,
  START_G,
  WORST_ACCURACY_M,
} from '@/models/launch/rules';
import { formatClock, formatDate } from '@/utils/time';

export const formatSeconds = seconds => `${seconds.toFixed(2)} s`;
export const formatG = g => `${g.toFixed(2)} g`;
export const formatRunDate = atMs =>
  `${formatDate(atMs)}, ${formatClock(atMs)}`;

export const PHASES = {
  idle: {
    title: 'Not armed',
    note: 'Fix the phone in a mount, stop the car and arm the timer.',
  },
  ready: { title: 'Ready', note: `Timing starts above ${START_G} g.` },
  reached: { title: 'Target reached', note: 'Checking the time against GPS…' },
};

export const WAITS = {
  noGps: { title: 'Finding GPS', note: 'It needs a clear view of the sky.' },
  accuracy: {
    title: 'Weak GPS',
    note: `Waiting for an accuracy of ${WORST_ACCURACY_M} m or better.`,
  },
  noMotion: {
    title: 'No motion sensor',
    note: 'The timer needs a phone with an accelerometer.',
  },
  moving: {
    title: 'Stand still',
    note: 'Waiting for the car and the phone to rest.',
  },
};

export const ENDINGS = { invalid: 'Run invalid', cancelled: 'Run cancelled' };

export const REASONS = {
  accuracy: `GPS accuracy was worse than ${WORST_ACCURACY_M} m. Try again under open sky.`,
  rolling: `The car was already rolling before it pulled ${START_G} g. Set off firmly from a standstill.`,
  slowed: 'The speed dropped before the target.',
  mismatch:
    'The motion sensor and GPS disagreed. Fix the phone firmly in its mount.',
  noGps: 'The GPS signal was lost.',
  noMotion: 'The motion sensor stopped reporting.',
  locationOff: 'Location is off. Turn it on in the phone’s settings.',
  tooLong: `The target was not reached within ${LONGEST_RUN_S} s.`,
  left: 'The timer runs only while this screen is open.',
};
