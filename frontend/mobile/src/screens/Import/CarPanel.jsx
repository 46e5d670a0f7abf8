import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ChoiceRow from '@/components/common/ChoiceRow';
import FactLine from '@/components/common/FactLine';
import Notice from '@/components/common/Notice';
import { LEFT_OUT } from '@/models/import/cars';
import { FORMAT_NAMES, formatWrittenDay } from '@/models/import/importWords';
import { formatNumber, joined } from '@/utils/text';

const distinct = items => [...new Set(items)];

function factsOf({ vin, sources, daysMs, readingCount, feeCount }) {
  const formats = sources.map(({ layout }) => FORMAT_NAMES[layout.format]);
  return Object.entries({
    'VIN ending': vin?.slice(-6),
    From: joined(distinct(formats)),
    Dates: daysMs && distinct(daysMs).map(formatWrittenDay).join(' to '),
    Readings: readingCount && formatNumber(readingCount),
    'Charging fees': feeCount && formatNumber(feeCount),
  }).filter(([, value]) => value);
}

/** One car that the files tell of, and which of the owner's it is. */
export default function CarPanel({ car, chosenId, canLeaveOut, onChoose }) {
  const options = [
    ...car.choices.map(({ id, name }) => ({ value: id, label: name })),
    ...(canLeaveOut ? [{ value: LEFT_OUT, label: 'Leave out' }] : []),
  ];
  const name = car.name ?? 'A car with no name';
  return (
    <Panel title={name}>
      {factsOf(car).map(([label, value]) => (
        <FactLine key={label} label={label} value={value} />
      ))}
      {options.length === 1 ? (
        <FactLine label="Goes to" value={options[0].label} />
      ) : (
        <>
          <Text variant="titleSmall">Which car is this?</Text>
          <ChoiceRow
            label={`Which car is this: ${name}`}
            options={options}
            value={chosenId}
            onChange={onChoose}
          />
        </>
      )}
      {car.lacksSetFiles && (
        <Notice
          tone="warning"
          message="Tessie’s set needs both charging_states.csv and driving_states.csv. Choose all the files of the set together."
        />
      )}
    </Panel>
  );
}
