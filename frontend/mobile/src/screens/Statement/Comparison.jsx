import Caption from '@/components/common/Caption';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import FormPage from '@/components/forms/FormPage';
import NumberField from '@/components/forms/NumberField';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { useComparison } from '@/hooks/ledger/statement';
import {
  comparisonFrom,
  comparisonSchema,
  comparisonValues,
  fuelUnitsFor,
} from '@/models/ledger/statement/comparison';

function ComparisonFields({ comparison, save }) {
  const { settings } = useGarage();
  const { currency } = settings;
  const form = useRecordForm(comparisonSchema(settings), () =>
    comparisonValues(comparison, settings),
  );
  const fuel = fuelUnitsFor(settings);

  return (
    <FormPage
      form={form}
      noun="comparison"
      onSave={({ changes }) => save(comparisonFrom(changes, settings))}
    >
      <Caption variant="bodyMedium">
        The statement works out what each month’s distance would have cost in
        this gasoline car.
      </Caption>
      <NumberField
        control={form.control}
        name="gasPrice"
        label={`Gasoline price (${currency}/${fuel.volume})`}
      />
      <NumberField
        control={form.control}
        name="economy"
        label={`Fuel economy (${fuel.economy})`}
      />
      <NumberField
        control={form.control}
        name="premium"
        label={`Price premium (${currency})`}
        hint="Optional, for payback: how much more this car cost than the gasoline one."
      />
    </FormPage>
  );
}

function Comparison() {
  const { query, save } = useComparison();
  return (
    <Loaded query={query}>
      {comparison => <ComparisonFields comparison={comparison} save={save} />}
    </Loaded>
  );
}

export default needsCar(Comparison, 'see what it saves against gasoline');
