import { UserFacingError } from '@/utils/errors';
import { formatNumber } from '@/utils/text';

// Five years of TeslaFi are 60 files and 2 to 3 GB.
const MAX_FILES = 500;
const MAX_GIGABYTES = 5;
// A day's rows are put in order in memory.
const MAX_ROWS_A_DAY = 500_000;
const MAX_CAR_NAMES = 100;

function refuseAbove(limit, amount, unit) {
  if (amount > limit) {
    throw new UserFacingError(
      `One import takes at most ${formatNumber(limit)} ${unit}.`,
    );
  }
}

export const checkFileCount = count => refuseAbove(MAX_FILES, count, 'files');

export const checkSize = bytes => refuseAbove(MAX_GIGABYTES, bytes / 1e9, 'GB');

export const checkRowsOfDay = count =>
  refuseAbove(MAX_ROWS_A_DAY, count, 'rows for one day');

export const checkCarCount = count =>
  refuseAbove(MAX_CAR_NAMES, count, 'names for the cars in one file');
