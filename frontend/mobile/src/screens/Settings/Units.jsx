import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import FailureNotice from '@/components/common/FailureNotice';
import Page from '@/components/layout/Page';
import { useGarage } from '@/hooks/garage';
import { useUnitChoice } from '@/hooks/settings';
import { capitalize } from '@/utils/text';
import { UNIT_CHOICES } from '@/utils/units';
import { QUANTITIES, unitLabel } from './unitWords';

export default function Units() {
  const { units } = useGarage().settings;
  const choice = useUnitChoice();

  return (
    <Page>
      <FailureNotice error={choice.error} />
      {QUANTITIES.map(quantity => (
        <Panel key={quantity} title={capitalize(quantity)}>
          <ChoiceRow
            label={capitalize(quantity)}
            options={UNIT_CHOICES[quantity].map(value => ({
              value,
              label: unitLabel(quantity, value),
            }))}
            value={units[quantity]}
            onChange={unit => choice.run(quantity, unit)}
          />
        </Panel>
      ))}
      <Caption>
        Screens, widgets and CSV files follow these. No stored value changes.
      </Caption>
    </Page>
  );
}
