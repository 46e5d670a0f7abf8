import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import { MIN_LEVEL_PCT, MIN_OUTSIDE_C } from '@/models/history/capacity';
import { MOST_DAYS } from '@/models/history/health';
import { formatNumber } from '@/utils/text';
import { formatTemperature } from '@/utils/units';

const describeCapacity = kwh =>
  kwh
    ? ` Going by recent charges, that is about ${formatNumber(kwh)} kWh.`
    : '';

const explanations = (capacityKwh, units) => [
  [
    'How it is worked out',
    `The car does not report its battery’s health. From its range and charge level, the app works out the range of a full battery, and takes the middle value of up to ${MOST_DAYS} recent days.${describeCapacity(capacityKwh)}`,
  ],
  [
    'What is left out',
    `Levels under ${MIN_LEVEL_PCT}%, where the car’s rounding is too coarse. Also cold readings, since a cold battery looks smaller than it is: those below ${formatTemperature(MIN_OUTSIDE_C, units)} outside, or while the car holds charge back.`,
  ],
  [
    'How sure it is',
    'The margin shows how well those days agree. It cannot show an error in the car’s own gauge, which can drift by a few percent and recover, or change with a software update or other wheels. For a warranty claim or a sale, ask Tesla for a battery test.',
  ],
];

export default function HealthMethod({ capacityKwh, units }) {
  return explanations(capacityKwh, units).map(([title, text]) => (
    <Panel key={title} title={title}>
      <Caption variant="bodyMedium">{text}</Caption>
    </Panel>
  ));
}
