import { useWatch } from 'react-hook-form';
import Loaded from '@/components/common/Loaded';
import LoadedRecord from '@/components/common/LoadedRecord';
import needsCar from '@/components/common/needsCar';
import Notice from '@/components/common/Notice';
import ChoiceField from '@/components/forms/ChoiceField';
import FormPage from '@/components/forms/FormPage';
import MoneyField from '@/components/forms/MoneyField';
import NumberField from '@/components/forms/NumberField';
import TextField from '@/components/forms/TextField';
import TimeSpanFields from '@/components/forms/TimeSpanFields';
import useRecordForm, { changesIn } from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { useGeofences, useSession } from '@/hooks/ledger/charging';
import {
  ELSEWHERE,
  readFields,
  sessionSchema,
  sessionValues,
} from '@/models/ledger/charging/chargingForms';
import { reviseSession } from '@/models/ledger/charging/reviseSession';
import { newSession } from '@/models/ledger/charging/session';
import { usualTimes } from '@/models/ledger/trips/origin';
import { formatKwh, formatTariff } from '@/utils/energy';
import { formatCost, SITES } from './chargingWords';
import PositionFields from './PositionFields';

const BLANK = newSession({ kwh: null });
const PRICED_BY = ['kwh', 'geofenceId', 'lat', 'lng', 'cost', 'currency'];

const twinQuestion = twin => ({
  title: 'Is this the same charge?',
  no: 'Keep both',
  ...(twin.source === 'billed'
    ? {
        message: `A bill already holds ${formatKwh(twin.kwh)} at about this time.`,
        yes: 'Keep the bill',
      }
    : {
        message: `The car already counted ${formatKwh(twin.kwh)} at about this time. Replace that session, so that the energy counts once?`,
        yes: 'Replace it',
      }),
});

/** What saving would make of the form so far. */
function PricePreview({ form, session, geofences }) {
  const values = readFields(
    sessionSchema,
    PRICED_BY,
    useWatch({ control: form.control }),
  );
  if (!values || values.cost !== null) {
    return null;
  }
  const draft = reviseSession(
    session,
    { values, changes: changesIn(form, values) },
    geofences,
  );
  return (
    <Notice
      icon={SITES[draft.siteType].icon}
      message={
        draft.pricePerKwh === null
          ? 'Without a cost or one of your places, the statement counts this at your usual price.'
          : `${formatCost(draft)} at ${draft.stationName} (${formatTariff(draft)}), unless you enter another cost.`
      }
    />
  );
}

function SessionFields({ session, geofences, actions }) {
  const { currency } = useGarage().settings;
  const form = useRecordForm(sessionSchema, nowMs =>
    sessionValues(session ?? { ...BLANK, ...usualTimes(nowMs) }, currency),
  );
  const { control } = form;
  const places = [
    ...geofences.map(({ id, name, type }) => ({
      value: id,
      label: name,
      icon: SITES[type].icon,
    })),
    { value: ELSEWHERE, label: 'Elsewhere' },
  ];

  async function add({ values, ask }) {
    const twin = await actions.findTwin(values);
    const replaces = twin !== null && (await ask(twinQuestion(twin)));
    return (
      replaces !== null &&
      actions.add({ ...values, separate: twin !== null && !replaces })
    );
  }

  return (
    <FormPage form={form} noun="session" onSave={session ? actions.edit : add}>
      <NumberField control={control} name="kwh" label="Energy (kWh)" />
      <MoneyField control={control} name="cost" label="Cost" />
      <TimeSpanFields form={form} isNew={!session} />
      {geofences.length > 0 && (
        <ChoiceField
          control={control}
          name="geofenceId"
          label="Place"
          options={places}
        />
      )}
      {useWatch({ control, name: 'geofenceId' }) === ELSEWHERE && (
        <>
          <TextField
            control={control}
            name="stationName"
            label="Station name (optional)"
          />
          <PositionFields form={form} />
        </>
      )}
      <PricePreview
        form={form}
        session={session ?? BLANK}
        geofences={geofences}
      />
    </FormPage>
  );
}

function SessionForm({ route }) {
  const id = route.params?.id;
  const { query, ...actions } = useSession(id);
  return (
    <Loaded query={useGeofences().query}>
      {geofences => (
        <LoadedRecord query={query} id={id} noun="session">
          {session => (
            <SessionFields
              session={session}
              geofences={geofences}
              actions={actions}
            />
          )}
        </LoadedRecord>
      )}
    </Loaded>
  );
}

export default needsCar(SessionForm, 'track what its charging costs');
