import { useNavigation } from '@react-navigation/native';
import Panel from '@/components/cards/Panel';
import StatTile from '@/components/cards/StatTile';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import LoadedRecord from '@/components/common/LoadedRecord';
import needsCar from '@/components/common/needsCar';
import Page from '@/components/layout/Page';
import TileRow from '@/components/layout/TileRow';
import RecordActions from '@/components/ledger/RecordActions';
import RecordTimes from '@/components/ledger/RecordTimes';
import PinMap from '@/components/media/PinMap';
import { useGarage } from '@/hooks/garage';
import { useSession } from '@/hooks/ledger/charging';
import { originLabel } from '@/models/ledger/trips/origin';
import { formatTariff } from '@/utils/energy';
import {
  energyStory,
  formatCost,
  formatEnergy,
  placeName,
  SITES,
} from './chargingWords';

function costNote(session) {
  if (session.costEdited) {
    return session.source === 'billed' ? 'As billed' : 'As you entered it';
  }
  return session.pricePerKwh === null ? null : formatTariff(session);
}

function SessionFacts({ session }) {
  const navigation = useNavigation();
  const { scope } = useGarage();
  const { lat, lng, siteType } = session;
  const story = energyStory(session);

  return (
    <>
      <RecordTimes record={session} />
      <TileRow>
        <StatTile
          label="Energy"
          value={formatEnergy(session)}
          note={originLabel(session)}
        />
        <StatTile
          label="Cost"
          value={formatCost(session)}
          note={costNote(session)}
        />
      </TileRow>
      {lat !== null && (
        <PinMap
          label="Map of where the car charged"
          pins={[{ lat, lng, title: placeName(session) }]}
        />
      )}
      <Panel title={placeName(session)}>
        <FactLine label="Site type" value={SITES[siteType].label} />
        {session.fastCharger !== null && (
          <FactLine
            label="Charger"
            value={session.fastCharger ? 'Fast (DC)' : 'AC'}
          />
        )}
        {story && <Caption>{story}</Caption>}
        {lat !== null && siteType === 'unknown' && !scope.isDemo && (
          <ActionButton
            mode="outlined"
            icon="map-marker-plus-outline"
            onPress={() =>
              navigation.navigate('PlaceForm', { sessionId: session.id })
            }
          >
            Add a place here
          </ActionButton>
        )}
      </Panel>
    </>
  );
}

function Session({ route }) {
  const { id } = route.params;
  const { query, remove } = useSession(id);
  return (
    <LoadedRecord query={query} id={id} noun="session">
      {session => (
        <Page>
          <SessionFacts session={session} />
          <RecordActions
            noun="session"
            id={id}
            formRoute="SessionForm"
            onDelete={remove}
          />
        </Page>
      )}
    </LoadedRecord>
  );
}

export default needsCar(Session, 'track what its charging costs');
