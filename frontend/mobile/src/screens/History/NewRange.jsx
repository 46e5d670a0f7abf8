import Caption from '@/components/common/Caption';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import FormPage from '@/components/forms/FormPage';
import NumberField from '@/components/forms/NumberField';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { useBatteryHealth, useNewRangeSaving } from '@/hooks/history';
import { doubtAbout, newRangeSchema } from '@/models/history/newRangeForm';
import { toTypedNumber } from '@/utils/typedNumber';
import { fromKm, toKm } from '@/utils/units';

function NewRangeFields({ health }) {
  const { vehicle, settings } = useGarage();
  const { units } = settings;
  const { newRangeKm, estimate } = health;
  const saveNewRange = useNewRangeSaving();
  const form = useRecordForm(newRangeSchema(units), () => ({
    range: toTypedNumber(newRangeKm && fromKm(newRangeKm, units), 1),
  }));

  async function save({ changes: { range }, ask }) {
    if (range === undefined) {
      return true;
    }
    const km = range && toKm(range, units);
    const doubt = doubtAbout(km, estimate, units);
    return (!doubt || (await ask(doubt)) === true) && saveNewRange(km);
  }

  return (
    <FormPage form={form} noun="range" onSave={save}>
      <Caption variant="bodyMedium">
        {`Enter the range that ${vehicle.displayName} showed at 100% when it was new. If you do not know it, the model’s EPA range is close. The WLTP range in European brochures is higher than any car shows.`}
      </Caption>
      <NumberField
        control={form.control}
        name="range"
        label={`Range when new (${units.distance})`}
        hint="Leave it empty to compare with the app’s first readings."
      />
    </FormPage>
  );
}

function NewRange() {
  return (
    <Loaded query={useBatteryHealth()}>
      {health => <NewRangeFields health={health} />}
    </Loaded>
  );
}

export default needsCar(NewRange, 'follow its battery over the years');
