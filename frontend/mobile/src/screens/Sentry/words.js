import { capitalize } from '@/utils/text';

export const KINDS = {
  sentry: { label: 'Sentry', title: 'Sentry event', icon: 'cctv' },
  saved: { label: 'Saved', title: 'Saved clip', icon: 'content-save-outline' },
  recent: { label: 'Recent', title: 'Recent footage', icon: 'history' },
  other: { label: 'Other', title: 'Recording', icon: 'video-outline' },
};

export const CAMERA_NAMES = {
  front: 'Front',
  rear: 'Rear',
  left: 'Left',
  right: 'Right',
  leftPillar: 'Left pillar',
  rightPillar: 'Right pillar',
};

/** A `label` fits on a tile. The `reason` goes where there is room. */
export const FAULTS = {
  missing: { label: 'Not recorded' },
  endedEarly: { label: 'Ended early' },
  unplayable: { label: 'Will not play on this device' },
  empty: {
    label: 'Empty file',
    reason: 'The file is on the drive, but no video was written to it.',
  },
  damaged: {
    label: 'Damaged file',
    reason:
      'The file is incomplete. This can happen when the drive is pulled out during recording or copying.',
  },
  encrypted: {
    label: 'Encrypted',
    reason:
      'This app cannot play encrypted clips, so watch them in the car. For future clips, you can turn off Controls > Safety > Encrypt Dashcam Recordings.',
  },
  unreadable: {
    label: 'Could not be read',
    reason: 'Check that the drive is connected, then choose the folder again.',
  },
};

export const titleOf = ({ reason, kind }) =>
  capitalize(reason ?? KINDS[kind].title);

/** "9:05". */
export function formatPosition(seconds) {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** The words for each kind of fault among the clips of some segments. */
export function faultsIn(segments) {
  const faults = segments.flatMap(({ clips }) =>
    Object.values(clips).flatMap(clip => FAULTS[clip.fault] ?? []),
  );
  return [...new Set(faults)];
}
