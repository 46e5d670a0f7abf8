import LoadedRecord from '@/components/common/LoadedRecord';
import needsCar from '@/components/common/needsCar';
import FormPage from '@/components/forms/FormPage';
import NumberField from '@/components/forms/NumberField';
import TimeSpanFields from '@/components/forms/TimeSpanFields';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { useTrip } from '@/hooks/ledger/trips';
import { usualTimes } from '@/models/ledger/trips/origin';
import {
  tripChanges,
  tripSchema,
  tripValues,
} from '@/models/ledger/trips/tripForm';

function TripFields({ trip, add, edit }) {
  const { units } = useGarage().settings;
  const form = useRecordForm(tripSchema(units), nowMs =>
    tripValues(trip ?? usualTimes(nowMs), units),
  );
  const save = ({ values, changes }) =>
    trip ? edit(tripChanges(changes, units)) : add(tripChanges(values, units));

  return (
    <FormPage form={form} noun="trip" onSave={save}>
      <NumberField
        control={form.control}
        name="distance"
        label={`Distance (${units.distance})`}
      />
      <NumberField
        control={form.control}
        name="energyKwh"
        label="Energy (kWh)"
        hint="Leave it empty if you do not know."
      />
      <TimeSpanFields form={form} isNew={!trip} />
    </FormPage>
  );
}

function TripForm({ route }) {
  const id = route.params?.id;
  const { query, add, edit } = useTrip(id);
  return (
    <LoadedRecord query={query} id={id} noun="trip">
      {trip => <TripFields trip={trip} add={add} edit={edit} />}
    </LoadedRecord>
  );
}

export default needsCar(TripForm, 'log its trips');
