import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';
import FormPage from '@/components/forms/FormPage';
import TextField from '@/components/forms/TextField';
import useOwnVehicles from '@/hooks/useOwnVehicles';
import useRecordForm from '@/hooks/useRecordForm';
import { describeVehicle } from '@/models/garage/vin';
import { vehicleSchema } from '@/models/settings/vehicleForm';

function VehicleForm({ car }) {
  const { rename, remove } = useOwnVehicles();
  const form = useRecordForm(vehicleSchema, () => ({
    displayName: car.displayName,
  }));

  return (
    <FormPage
      form={form}
      noun="car"
      onSave={({ values }) => rename(car, values.displayName)}
      deletion={{
        message: `${car.displayName} leaves this phone, with all its snapshots, trips, charging sessions and expenses. Only a backup can bring them back.`,
        onDelete: () => remove(car),
      }}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint={`${describeVehicle(car)}. The name changes only in this app.`}
      />
    </FormPage>
  );
}

export default function Vehicle({ navigation, route }) {
  const { query } = useOwnVehicles();

  function show(cars) {
    const car = cars.find(({ id }) => id === route.params.id);
    return car ? (
      <VehicleForm car={car} />
    ) : (
      <EmptyState icon="car-off" title="This car is not on this phone">
        <ActionButton onPress={navigation.goBack}>Go back</ActionButton>
      </EmptyState>
    );
  }

  return <Loaded query={query}>{show}</Loaded>;
}
