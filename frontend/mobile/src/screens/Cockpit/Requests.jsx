import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import { space } from '@/config/theme';
import useNow from '@/hooks/common/useNow';
import { useRequestRecord } from '@/hooks/status';
import {
  countOrNone,
  describeRequest,
  RECORD_DAYS,
} from '@/models/status/requestRecord';
import { countOf } from '@/utils/text';
import { formatMoment, formatWeekdayAndDate } from '@/utils/time';
import SleepStrip, { StripLegend, StripScale } from './SleepStrip';

const ICONS = {
  state: 'cloud-question-outline',
  data: 'tray-arrow-down',
  wake: 'alarm',
};
const FILTERS = [
  { value: true, label: 'All requests' },
  { value: false, label: 'Readings and wakes' },
];

const Day = ({ fromMs, runs, checks, readings, wakes }) => (
  <View>
    <View style={styles.dayWords}>
      <Text variant="labelLarge">{formatWeekdayAndDate(fromMs)}</Text>
      <Caption>
        {wakes + readings + checks === 0
          ? 'No requests'
          : `${countOrNone(wakes, 'wake')} · ${countOf(readings, 'reading')} · ${countOf(checks, 'check')}`}
      </Caption>
    </View>
    <SleepStrip runs={runs} />
  </View>
);

function RequestRow({ request, nowMs }) {
  const { kind, cause, result } = describeRequest(request);
  return (
    <RecordRow
      icon={ICONS[request.kind]}
      title={`${kind}: ${result.toLowerCase()}`}
      notes={[`${formatMoment(request.atMs, nowMs)} · ${cause}`]}
    />
  );
}

export default function Requests() {
  const [withChecks, setWithChecks] = useState(true);
  const { week, query, items } = useRequestRecord(withChecks);
  const nowMs = useNow();

  return (
    <Loaded query={week}>
      {days => (
        <RecordList
          query={query}
          items={items}
          keyExtractor={({ id }) => String(id)}
          renderRecord={request => (
            <RequestRow request={request} nowMs={nowMs} />
          )}
          header={
            <>
              <Caption variant="bodyMedium">
                Everything that this app asked about the car. A state check is
                answered by Tesla’s servers and never reaches the car. A reading
                is taken only from a car that is online.
              </Caption>
              <Panel title={`Last ${RECORD_DAYS} days`}>
                {days.map(day => (
                  <Day key={day.fromMs} {...day} />
                ))}
                <StripScale labels={['00:00', '12:00', '24:00']} />
                <StripLegend />
              </Panel>
              <ChoiceRow
                label="Show"
                options={FILTERS}
                value={withChecks}
                onChange={setWithChecks}
              />
            </>
          }
          empty={
            <EmptyState
              icon="moon-waning-crescent"
              title="Nothing on record"
              message={`Requests are listed here for ${RECORD_DAYS} days.`}
            />
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  dayWords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.gap,
    marginBottom: 2,
  },
});
