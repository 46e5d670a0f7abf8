import { useTodaysTrips } from '@/hooks/cockpit';
import { describeTodaysDrives } from '@/models/cockpit/driveWords';
import CardLink from './CardLink';

export default function TodayCard({ units, nowMs }) {
  const trips = useTodaysTrips(nowMs);
  return trips ? (
    <CardLink
      to="TripsTab"
      icon="steering"
      title="Today"
      description={describeTodaysDrives(trips, { units, nowMs })}
    />
  ) : null;
}
