import { useWatch } from 'react-hook-form';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import ChoiceField from '@/components/forms/ChoiceField';
import FormPage from '@/components/forms/FormPage';
import MoneyField from '@/components/forms/MoneyField';
import NumberField from '@/components/forms/NumberField';
import TextField from '@/components/forms/TextField';
import PinMap from '@/components/media/PinMap';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import {
  useGeofences,
  useSession,
  useUnplacedSessions,
} from '@/hooks/ledger/charging';
import {
  geofenceSchema,
  geofenceValues,
  readFields,
  suggestGeofence,
} from '@/models/ledger/charging/chargingForms';
import { formatTariff } from '@/utils/energy';
import { countOf } from '@/utils/text';
import { SITES } from './chargingWords';
import PositionFields, { setPosition } from './PositionFields';

const TYPES = ['home', 'public'].map(value => ({ value, ...SITES[value] }));

const pricingOffer = (count, geofence) => ({
  title: `Price ${countOf(count, 'earlier session')}?`,
  message: `${countOf(count, 'unpriced session seems', 'unpriced sessions seem')} to belong to this place. The tariff is ${formatTariff(geofence)}.`,
  no: 'Leave unpriced',
  yes: 'Apply tariff',
});

const repricingOffer = (count, before, after) => ({
  title: `Reprice ${countOf(count, 'earlier session')}?`,
  message: `${countOf(count, 'session was', 'sessions were')} priced at ${formatTariff(before)}. If that was wrong, reprice at ${formatTariff(after)}. Costs that you entered stay as they are.`,
  no: 'Only from now on',
  yes: 'Reprice',
});

function GeofenceMap({ form, others }) {
  const typed = useWatch({ control: form.control });
  const centre = readFields(geofenceSchema, ['lat', 'lng'], typed);
  return (
    <PinMap
      label="Map of the place and its radius"
      pins={
        centre
          ? [
              {
                ...centre,
                ...readFields(geofenceSchema, ['radiusM'], typed),
                title: 'Charger',
              },
            ]
          : []
      }
      dots={[...useUnplacedSessions(), ...others]}
      onPick={
        form.formState.disabled ? undefined : point => setPosition(form, point)
      }
    />
  );
}

function PlaceFields({ id, geofences, session, actions }) {
  const { currency } = useGarage().settings;
  const stored = geofences.find(geofence => geofence.id === id);
  const form = useRecordForm(geofenceSchema, () =>
    geofenceValues(stored ?? suggestGeofence(session, geofences, currency)),
  );
  const { control } = form;

  async function save({ values, ask }) {
    const geofence = { ...stored, ...values };
    const { unpriced, atOldTariff } = await actions.countPriceable(geofence);
    const priceSessions =
      unpriced > 0 && (await ask(pricingOffer(unpriced, geofence)));
    if (priceSessions === null) {
      return false;
    }
    const reprice =
      atOldTariff > 0 &&
      (await ask(repricingOffer(atOldTariff, stored, geofence)));
    return (
      reprice !== null && actions.save(geofence, { priceSessions, reprice })
    );
  }

  return (
    <FormPage
      form={form}
      noun="place"
      onSave={save}
      deletion={
        stored && {
          message: 'Its sessions keep their type and cost.',
          onDelete: () => actions.remove(id),
        }
      }
    >
      <ChoiceField
        control={control}
        name="type"
        label="Site type"
        options={TYPES}
      />
      <TextField control={control} name="name" label="Name" />
      <MoneyField control={control} name="pricePerKwh" label="Price per kWh" />
      <GeofenceMap
        form={form}
        others={geofences.filter(geofence => geofence !== stored)}
      />
      <PositionFields form={form} />
      <NumberField
        control={control}
        name="radiusM"
        label="Radius (m)"
        inputMode="numeric"
        hint="From 50 to 1,000 m."
      />
    </FormPage>
  );
}

/** Edits the geofence `id`, or adds one, if wanted where the session `sessionId` was. */
function PlaceForm({ route }) {
  const { id, sessionId } = route.params ?? {};
  const { query, ...actions } = useGeofences();
  const origin = useSession(sessionId);
  return (
    <Loaded query={query}>
      {geofences => (
        <Loaded query={origin.query}>
          {session => (
            <PlaceFields
              id={id}
              geofences={geofences}
              session={session}
              actions={actions}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}

export default needsCar(PlaceForm, 'price its charging by place');
