import Caption from '@/components/common/Caption';
import needsCar from '@/components/common/needsCar';
import FormPage from '@/components/forms/FormPage';
import MoneyField from '@/components/forms/MoneyField';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { saveAwayPrice } from '@/hooks/ledger/statement';
import {
  tariffSchema,
  tariffValues,
} from '@/models/ledger/charging/chargingForms';

function AwayPrice() {
  const { awayPrice, currency } = useGarage().settings;
  const form = useRecordForm(tariffSchema, () =>
    tariffValues(awayPrice ?? { pricePerKwh: null, currency }),
  );
  return (
    <FormPage
      form={form}
      noun="price"
      onSave={({ values }) => saveAwayPrice(values)}
    >
      <Caption variant="bodyMedium">
        What do you usually pay away from home? The statement uses this price
        for all charging that has no cost of its own, and marks it as an
        estimate.
      </Caption>
      <MoneyField
        control={form.control}
        name="pricePerKwh"
        label="Price per kWh"
      />
    </FormPage>
  );
}

export default needsCar(AwayPrice, 'track what its charging costs');
