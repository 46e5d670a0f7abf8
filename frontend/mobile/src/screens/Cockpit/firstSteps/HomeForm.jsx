import Caption from '@/components/common/Caption';
import FormPage from '@/components/forms/FormPage';
import MoneyField from '@/components/forms/MoneyField';
import PinMap from '@/components/media/PinMap';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { useGeofences } from '@/hooks/ledger/charging';
import {
  geofenceSchema,
  geofenceValues,
  suggestGeofence,
} from '@/models/ledger/charging/chargingForms';
import needsPosition from '../needsPosition';

function HomeForm({ reading: { lat, lng } }) {
  const { currency } = useGarage().settings;
  const { save } = useGeofences();
  const home = suggestGeofence({ lat, lng }, [], currency);
  const form = useRecordForm(geofenceSchema, () => geofenceValues(home));

  return (
    <FormPage
      form={form}
      noun="home"
      onSave={({ values }) => save(values, { priceSessions: true })}
    >
      <PinMap
        label="Map of home, where the car is parked"
        pins={[{ ...home, title: home.name }]}
      />
      <Caption variant="bodyMedium">
        Charges within {home.radiusM} m of this spot count as home charging, at
        this price. You can change both under Charging, Places.
      </Caption>
      <MoneyField
        control={form.control}
        name="pricePerKwh"
        label="Price per kWh"
        hint="It is on your electricity bill."
      />
    </FormPage>
  );
}

export default needsPosition(HomeForm);
