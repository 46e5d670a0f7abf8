import StatTile from '@/components/cards/StatTile';
import Loaded from '@/components/common/Loaded';
import NoCarState from '@/components/common/NoCarState';
import Page from '@/components/layout/Page';
import useGarage from '@/hooks/useGarage';
import useStoredStatus from '@/hooks/useStoredStatus';
import { formatDistance } from '@/utils/units';

export default function Cockpit() {
  const { vehicle, settings } = useGarage();
  const status = useStoredStatus();
  if (!vehicle) {
    return (
      <NoCarState message="Connect your car to see its range, cabin and tires." />
    );
  }
  return (
    <Page>
      <Loaded query={status}>
        {({ reading }) => (
          <StatTile
            label="Range"
            value={formatDistance(reading?.rangeKm, settings.units)}
          />
        )}
      </Loaded>
    </Page>
  );
}
