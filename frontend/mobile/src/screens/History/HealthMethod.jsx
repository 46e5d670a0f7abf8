import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import {
  MIN_CHARGE_KWH,
  MIN_LEVEL_PCT,
  MIN_OUTSIDE_C,
} from '@/models/history/capacity';
import { MOST_DAYS } from '@/models/history/health';
import { formatTemperature } from '@/utils/units';

const explanations = units => [
  [
    'How it is worked out',
    `The car does not report its capacity. After a charge it tells how much energy it took and how much range that gave. From those two, its range and its charge level, the app works out what a full battery holds. The figure is the middle value of up to ${MOST_DAYS} recent days.`,
  ],
  [
    'What is left out',
    `Charges under ${MIN_CHARGE_KWH} kWh and levels under ${MIN_LEVEL_PCT}%, where the car’s rounding is too coarse. Also cold readings, since a cold battery looks smaller than it is: those below ${formatTemperature(MIN_OUTSIDE_C, units)} outside, or while the car holds charge back.`,
  ],
  [
    'How sure it is',
    'The margin shows how well those days agree, and is never under 1%. It cannot show an error in the car’s own gauge, which can drift by a few percent and recover. The percentage compares with this app’s first readings, not with a new car. For a warranty claim or a sale, ask Tesla for a battery test.',
  ],
];

export default function HealthMethod({ units }) {
  return explanations(units).map(([title, text]) => (
    <Panel key={title} title={title}>
      <Caption variant="bodyMedium">{text}</Caption>
    </Panel>
  ));
}
