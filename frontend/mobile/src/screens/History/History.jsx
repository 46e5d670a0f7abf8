import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import GroupHeading from '@/components/common/GroupHeading';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import Notice from '@/components/common/Notice';
import Stepper from '@/components/common/Stepper';
import Page from '@/components/layout/Page';
import { useGarage } from '@/hooks/garage';
import { useHistory, useOpeningPeriod } from '@/hooks/history';
import { drainDaysFor, PERIODS } from '@/models/history/periods';
import { formatMoment } from '@/utils/time';
import ChargeChart from './ChargeChart';
import NoSnapshots from './NoSnapshots';
import OlderHistoryPrompt from './OlderHistoryPrompt';
import ParkedDrainPanel from './ParkedDrainPanel';
import PeriodPicker from './PeriodPicker';
import { namePeriod } from './periodWords';
import RangeAndCabinCharts from './RangeAndCabinCharts';
import Timeline from './Timeline';

function NoReadings({ lastMs, fromMs, nowMs }) {
  return (
    <Notice
      icon="sleep"
      title="No readings in this period"
      message={
        lastMs < fromMs
          ? `The last is from ${formatMoment(lastMs, nowMs)}. Open the app while the car is awake to add one.`
          : 'The car slept, or the app was closed.'
      }
    />
  );
}

function Period({ history, step }) {
  const navigation = useNavigation();
  const { units } = useGarage().settings;
  const { period, stepsBack, buckets, timeline } = history;
  const isCharted = buckets.length > 0;

  return (
    <>
      {PERIODS[period].hasTimeline && (
        <Stepper
          title={namePeriod(history)}
          unit={period}
          isFirst={!history.hasEarlier}
          isLast={stepsBack === 0}
          step={direction => step(stepsBack - direction)}
        />
      )}
      {history.limited && <OlderHistoryPrompt />}
      {isCharted ? (
        <ChargeChart history={history} units={units} />
      ) : (
        <NoReadings {...history} />
      )}
      {timeline && (
        <Timeline key={period + stepsBack} history={history} units={units} />
      )}
      <GroupHeading>In more detail</GroupHeading>
      <LinkRow
        icon="format-list-bulleted"
        title="Snapshots"
        description="Every stored reading"
        onPress={() => navigation.navigate('Snapshots')}
      />
      {isCharted && <RangeAndCabinCharts history={history} units={units} />}
      {stepsBack === 0 && (
        <ParkedDrainPanel days={drainDaysFor(history)} units={units} />
      )}
    </>
  );
}

function Periods({ openingPeriod }) {
  const [choice, choose] = useState({ period: openingPeriod, stepsBack: 0 });
  const query = useHistory(choice);

  return (
    <>
      <PeriodPicker
        period={choice.period}
        onChange={period => choose({ period, stepsBack: 0 })}
      />
      {/* The last period stays until the next has loaded, so that the arrows stay under the finger. */}
      <Loaded query={{ ...query, currentData: query.data }}>
        {history =>
          history ? (
            <Period
              history={history}
              step={stepsBack => choose({ ...choice, stepsBack })}
            />
          ) : (
            <NoSnapshots />
          )
        }
      </Loaded>
    </>
  );
}

function History({ navigation }) {
  return (
    <Page>
      <Loaded query={useOpeningPeriod()}>
        {period => <Periods openingPeriod={period} />}
      </Loaded>
      <LinkRow
        icon="battery-heart-variant"
        title="Battery health"
        description="Range at 100% over the long term"
        onPress={() => navigation.navigate('BatteryHealth')}
      />
    </Page>
  );
}

export default needsCar(History, 'see where it drove, parked and charged');
