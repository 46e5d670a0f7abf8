import { object, string } from 'yup';
import { UserFacingError } from '@/utils/errors';
import { formatNumber } from '@/utils/text';

const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 20_000;
export const NOTE_IS_FULL = `A note holds at most ${formatNumber(MAX_NOTE_LENGTH)} characters.`;
const VIN_END_LENGTH = 6;

/** Sharp enough to show a paint chip on paper, and small enough to mail a report with dozens. */
export const PHOTO_SIZE = { maxSidePx: 1280, quality: 0.7 };

// A whole VIN is taken too, since that is what owners paste.
function toVinEnd(typed) {
  const compact = (typed ?? '').replace(/[\s-]/g, '').toUpperCase();
  return /^[A-Z\d]{17}$/.test(compact)
    ? compact.slice(-VIN_END_LENGTH)
    : compact || null;
}

export const detailsSchema = object({
  carName: string()
    .trim()
    .required('Name the car, such as “White Model Y”.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  vinEnd: string()
    .nullable()
    .transform(toVinEnd)
    .matches(/^[A-Z\d]{6}$/, 'Enter the last 6 characters, or the whole VIN.'),
});

/** What a new report starts with. A demo car is nobody's, so it suggests nothing. */
export const suggestedDetails = vehicle =>
  vehicle && !vehicle.isDemo
    ? {
        carName: [vehicle.year, vehicle.model].filter(Boolean).join(' '),
        vinEnd: toVinEnd(vehicle.id),
      }
    : {};

export const noteSchema = string()
  .nullable()
  .transform(typed => typed.trim() || null)
  .max(MAX_NOTE_LENGTH, NOTE_IS_FULL);

const EXTENSION_BY_START = { '/9j/': 'jpg', iVBO: 'png' };

/** Goes by a photo's first bytes, because pickers keep the old type's name after converting. */
export function photoExtension(base64) {
  const extension = EXTENSION_BY_START[base64?.slice(0, 4)];
  if (!extension) {
    throw new UserFacingError(
      'That is not a JPEG or PNG photo. Choose another.',
    );
  }
  return extension;
}
