import LoadedRecord from '@/components/common/LoadedRecord';
import FormPage from '@/components/forms/FormPage';
import TextField from '@/components/forms/TextField';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useOwnVehicle } from '@/hooks/garage';
import { describeVehicle } from '@/models/garage/vin';
import { vehicleSchema } from '@/models/settings/vehicleForm';
import FollowingPanel from './FollowingPanel';

function VehicleForm({ car, rename, remove }) {
  const form = useRecordForm(vehicleSchema, () => ({
    displayName: car.displayName,
  }));

  return (
    <FormPage
      form={form}
      noun="car"
      onSave={({ values }) => rename(values.displayName)}
      deletion={{
        message: `${car.displayName} leaves this phone, with all its snapshots, trips, charging sessions and expenses. Only a backup can bring them back.`,
        onDelete: remove,
      }}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint={`${describeVehicle(car)}. The name changes only in this app.`}
      />
      <FollowingPanel car={car} />
    </FormPage>
  );
}

export default function Vehicle({ route }) {
  const { id } = route.params;
  const { query, ...actions } = useOwnVehicle(id);

  return (
    <LoadedRecord query={query} id={id} noun="car">
      {car => <VehicleForm car={car} {...actions} />}
    </LoadedRecord>
  );
}
