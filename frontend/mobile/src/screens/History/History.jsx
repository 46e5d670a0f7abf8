import { useState } from 'react';
import EmptyState from '@/components/common/EmptyState';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import Page from '@/components/layout/Page';
import { useGarage } from '@/hooks/garage';
import { useHistory } from '@/hooks/history';
import { drainDaysFor } from '@/models/history/periods';
import { formatMoment } from '@/utils/time';
import HistoryCharts from './HistoryCharts';
import NoSnapshots from './NoSnapshots';
import OlderHistoryPrompt from './OlderHistoryPrompt';
import ParkedDrainPanel from './ParkedDrainPanel';
import PeriodPicker from './PeriodPicker';

function Period({ history, units }) {
  return (
    <>
      {history.limited && <OlderHistoryPrompt />}
      {history.buckets.length > 0 ? (
        <HistoryCharts history={history} units={units} />
      ) : (
        <EmptyState
          icon="sleep"
          title="No readings in this period"
          message={`The last is from ${formatMoment(history.lastMs, history.toMs)}. Open the app while the car is awake to add one.`}
        />
      )}
      <ParkedDrainPanel days={drainDaysFor(history)} units={units} />
    </>
  );
}

function History({ navigation }) {
  const { vehicle, settings } = useGarage();
  const [period, setPeriod] = useState('week');
  const query = useHistory(period);

  return (
    <Page>
      <PeriodPicker period={period} onChange={setPeriod} />
      <Loaded query={query}>
        {history =>
          history ? (
            <Period history={history} units={settings.units} />
          ) : (
            <NoSnapshots />
          )
        }
      </Loaded>
      <LinkRow
        icon="battery-heart-variant"
        title="Battery health"
        description="Capacity over the long term"
        onPress={() => navigation.navigate('BatteryHealth')}
      />
      <LinkRow
        icon="format-list-bulleted"
        title="Snapshots"
        description={`What this phone has stored of ${vehicle.displayName}`}
        onPress={() => navigation.navigate('Snapshots')}
      />
    </Page>
  );
}

export default needsCar(
  History,
  'chart its charge, range and cabin temperature',
);
