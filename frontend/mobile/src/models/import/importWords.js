import { sum } from 'd3-array';
import { countOf } from '@/utils/text';
import { DAY_AND_MONTH, utcFormat } from '@/utils/time';

export const FORMAT_NAMES = {
  teslaFi: 'TeslaFi',
  tessie: 'Tessie',
  tessieSet: 'Tessie',
  bills: 'Tesla’s charging history',
};

export const formatWrittenDay = utcFormat({
  ...DAY_AND_MONTH,
  year: 'numeric',
});

const counted = (count, words, noun = 'row') =>
  count > 0 ? [`${countOf(count, noun)} ${words}`] : [];

const linesFor = ({ name, problem, badRows: { count, named } }) =>
  problem
    ? [`${name}: ${problem}`]
    : [
        ...named.map(({ line, reason }) => `${name}, line ${line}: ${reason}.`),
        ...counted(
          count - named.length,
          `more in ${name} that cannot be read.`,
        ),
      ];

/** What a preview's files hold that will not be imported, and why, as sentences. */
export const describeSkipped = files => [
  ...counted(
    sum(files, ({ emptyRowCount }) => emptyRowCount),
    'with no reading, such as those of a sleeping car.',
  ),
  ...files.flatMap(linesFor),
];

/** The same for what only the import itself finds. */
export const describeLeftOut = ({
  mistimedCount,
  conflictCount,
  unmatchedBillCount,
}) => [
  ...counted(
    mistimedCount,
    'dated in the future, or at a change of the clocks that the time zone lacks.',
  ),
  ...counted(
    conflictCount,
    'with an odometer that the stored snapshots rule out.',
  ),
  ...counted(
    unmatchedBillCount,
    'with no kWh and no session to match.',
    'bill',
  ),
];
