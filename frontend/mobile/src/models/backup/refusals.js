import { UserFacingError } from '@/utils/errors';

export const unreadableZip = cause =>
  new UserFacingError(
    'This file is not a zip, or it is cut off or damaged. Choose the backup’s zip file, or copy it here again.',
    { cause },
  );

export const foreignZip = () =>
  new UserFacingError('This zip holds no EV Telemetry backup.');

export const severalBackups = () =>
  new UserFacingError(
    'This zip holds more than one backup. Zip one of them by itself.',
  );

export const lockedZip = () =>
  new UserFacingError(
    'This zip has a password. Unpack it and zip it again without one.',
  );

export const escapingPath = () =>
  new UserFacingError('This zip holds a path that leads out of its folder.');

export const tooLarge = limit =>
  new UserFacingError(`This is too large for a backup: the limit is ${limit}.`);

export const newerVersion = () =>
  new UserFacingError(
    'This backup was made by a newer version of the app. Update the app to restore it.',
  );

export const damaged = detail =>
  new UserFacingError(`This backup is damaged: ${detail}.`);
