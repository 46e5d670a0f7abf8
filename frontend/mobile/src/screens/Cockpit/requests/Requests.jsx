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
import { RECORD_DAYS } from '@/models/status/requestRecord';
import { formatMoment, formatWeekdayAndDate } from '@/utils/time';
import { describeDay, describeRequest } from './requestWords';
import SleepStrip, { StripLegend, StripScale } from './SleepStrip';

const ICONS = {
  state: 'eye-outline',
  data: 'tray-arrow-down',
  wake: 'alarm',
};
const FILTERS = [
  { value: true, label: 'Everything' },
  { value: false, label: 'Readings and wakes' },
];

const Day = ({ day }) => (
  <View>
    <View style={styles.dayWords}>
      <Text variant="labelLarge">{formatWeekdayAndDate(day.fromMs)}</Text>
      <Caption>{describeDay(day)} </Caption>
    </View>
    <SleepStrip runs={day.runs} />
  </View>
);

function RequestRow({ request, nowMs }) {
  const { title, cause, problem } = describeRequest(request);
  return (
    <RecordRow
      icon={ICONS[request.kind]}
      title={title}
      notes={[
        `${formatMoment(request.atMs, nowMs)} · ${cause}`,
        problem,
      ].filter(Boolean)}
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
                Everything that this app asked about your car. To see whether it
                is awake, the app asks Tesla’s servers, which does not disturb
                the car. It reads only a car that is already awake.
              </Caption>
              <Panel title={`Last ${RECORD_DAYS} days`}>
                {days.map(day => (
                  <Day key={day.fromMs} day={day} />
                ))}
                <StripScale labels={['midnight', 'noon', 'midnight']} />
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
