import { useMemo } from 'react';
import EmptyState from '@/components/common/EmptyState';
import needsCar from '@/components/common/needsCar';
import RecordList from '@/components/common/RecordList';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import ListActions from '@/components/ledger/ListActions';
import SavedNotice from '@/components/ledger/SavedNotice';
import useNow from '@/hooks/common/useNow';
import { useGarage } from '@/hooks/garage';
import { useGeofences } from '@/hooks/ledger/charging';
import { useTrip, useTrips } from '@/hooks/ledger/trips';
import { withDayHeadings } from '@/models/ledger/trips/days';
import { describeTimes } from '@/models/ledger/trips/origin';
import { formatDistance } from '@/utils/units';
import { DayHeading, TripRow } from './TripRows';

function Trips() {
  const {
    settings: { units },
    allowance,
  } = useGarage();
  const list = useTrips();
  const { query, items, locked } = list;
  const geofences = useGeofences().query.currentData ?? [];
  const nowMs = useNow();
  const hasOlder = locked || query.hasNextPage;
  const rows = useMemo(
    () => withDayHeadings(items ?? [], hasOlder),
    [items, hasOlder],
  );
  const describeSaved = trip =>
    `${describeTimes(trip, nowMs)}, ${formatDistance(trip.distanceKm, units, 1)}. ${
      locked
        ? `The free plan lists only the ${allowance.tripCount} most recent.`
        : 'It is further down the list.'
    }`;

  return (
    <RecordList
      query={query}
      items={rows}
      header={
        <>
          <ListActions noun="trip" formRoute="TripForm" />
          <SavedNotice
            noun="trip"
            formRoute="TripForm"
            useRecord={useTrip}
            list={list}
            describe={describeSaved}
          />
        </>
      }
      getItemType={row => (row.dayMs ? 'day' : 'trip')}
      renderRecord={row =>
        row.dayMs ? (
          <DayHeading day={row} units={units} nowMs={nowMs} />
        ) : (
          <TripRow
            trip={row}
            geofences={geofences}
            units={units}
            nowMs={nowMs}
          />
        )
      }
      empty={
        <EmptyState
          icon="map-marker-path"
          title="No trips yet"
          message="Open the app after a drive, while the car is awake, and the trip appears here. You can also add one by hand."
        />
      }
      footer={
        locked && (
          <UpgradePrompt
            title="Your older trips are kept"
            message={`The free plan shows the ${allowance.tripCount} most recent. Upgrade to see them all.`}
          />
        )
      }
    />
  );
}

export default needsCar(Trips, 'log its trips');
