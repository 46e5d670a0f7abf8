import { useTodaysTrips } from '@/hooks/cockpit';
import { describeTodaysDrives } from '@/models/cockpit/driveWords';
import CardLink from './CardLink';

export default function TodayCard({ units, nowMs }) {
  const trips = useTodaysTrips(nowMs);
  return trips?.length ? (
    <CardLink
      to="TripsTab"
      icon="steering"
      {...describeTodaysDrives(trips, { units, nowMs })}
    />
  ) : null;
}
