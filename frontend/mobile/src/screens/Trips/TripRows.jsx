import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Caption from '@/components/common/Caption';
import GroupHeading from '@/components/common/GroupHeading';
import RecordRow from '@/components/common/RecordRow';
import { space } from '@/config/theme';
import { originLabel } from '@/models/ledger/trips/origin';
import { describeRoute } from '@/models/ledger/trips/tripPlaces';
import { formatKwh } from '@/utils/energy';
import { formatDistance } from '@/utils/units';
import {
  describeDayTotals,
  describeTimeOfDay,
  formatDay,
  formatEfficiency,
  TRIP_SOURCES,
} from './tripWords';

export function DayHeading({ day: { dayMs, totals }, units, nowMs }) {
  return (
    <View style={styles.day}>
      <GroupHeading>{formatDay(dayMs, nowMs)}</GroupHeading>
      {totals && <Caption>{describeDayTotals(totals, units)}</Caption>}
    </View>
  );
}

export function TripRow({ trip, geofences, units, nowMs }) {
  const navigation = useNavigation();
  const route = describeRoute(trip, geofences);
  const distance = formatDistance(trip.distanceKm, units, 1);
  return (
    <RecordRow
      icon={TRIP_SOURCES[trip.edited ? 'manual' : trip.source].icon}
      title={route ?? distance}
      figure={route && distance}
      notes={[
        describeTimeOfDay(trip, nowMs),
        [
          originLabel(trip),
          trip.energyKwh !== null && formatKwh(trip.energyKwh),
          formatEfficiency(trip, units),
        ]
          .filter(Boolean)
          .join(' · '),
      ]}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    />
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.page,
  },
});
