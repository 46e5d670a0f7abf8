import { UserFacingError } from '@/utils/errors';
import { formatNumber } from '@/utils/text';

// Five years of TeslaFi are 60 files and 2 to 3 GB.
export const MAX_FILES = 500;
export const MAX_GIGABYTES = 5;
// A day's rows are put in order in memory.
const MAX_ROWS_A_DAY = 500_000;

function refuseAbove(limit, amount, unit) {
  if (amount > limit) {
    throw new UserFacingError(
      `One import takes at most ${formatNumber(limit)} ${unit}. Choose fewer files at a time.`,
    );
  }
}

export const checkFileCount = count => refuseAbove(MAX_FILES, count, 'files');

export const checkSize = bytes => refuseAbove(MAX_GIGABYTES, bytes / 1e9, 'GB');

export const checkRowsOfDay = count =>
  refuseAbove(MAX_ROWS_A_DAY, count, 'rows for one day');
