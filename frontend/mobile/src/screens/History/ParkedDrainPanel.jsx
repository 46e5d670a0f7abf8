import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import Loaded from '@/components/common/Loaded';
import { useParkedDrain } from '@/hooks/history';
import { formatDrain } from '@/models/history/historyWords';
import { MIN_PARKED_MS } from '@/models/history/parkedDrain';
import { countOf } from '@/utils/text';
import { HOUR_MS } from '@/utils/time';
import { formatDistance } from '@/utils/units';

const hoursIn = ms => countOf(Math.round(ms / HOUR_MS), 'hour');

function Drain({ drain, units }) {
  const { kmPerDay, parkedMs, spanCount, sentryOn, sentryOff } = drain;
  return (
    <>
      <View>
        <Text variant="headlineSmall">{formatDrain(drain)}</Text>
        <Caption>{`${formatDistance(kmPerDay, units, 1)} of range a day`}</Caption>
      </View>
      {sentryOn && <FactLine label="Sentry on" value={formatDrain(sentryOn)} />}
      {sentryOn && sentryOff && (
        <FactLine label="Sentry off" value={formatDrain(sentryOff)} />
      )}
      <Caption>
        {`From ${hoursIn(parkedMs)} in ${countOf(spanCount, 'stay')}, unplugged, with no driving or charging.`}
      </Caption>
    </>
  );
}

export default function ParkedDrainPanel({ days, units }) {
  return (
    <Panel title={`Parked drain, ${days} days`}>
      <Loaded query={useParkedDrain(days)}>
        {drain =>
          drain ? (
            <Drain drain={drain} units={units} />
          ) : (
            <Caption variant="bodyMedium">
              {`Too little data yet. It takes ${hoursIn(MIN_PARKED_MS)} of unplugged parking with a reading at each end: open the app when you park, and again before you drive off.`}
            </Caption>
          )
        }
      </Loaded>
    </Panel>
  );
}
