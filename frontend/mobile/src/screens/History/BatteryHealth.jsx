import EmptyState from '@/components/common/EmptyState';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import Page from '@/components/layout/Page';
import { useGarage } from '@/hooks/garage';
import { useBatteryHealth } from '@/hooks/history';
import { formatDistance } from '@/utils/units';
import FullRangeCard from './FullRangeCard';
import FullRangeTrend from './FullRangeTrend';
import HealthMethod from './HealthMethod';

function BatteryHealth({ navigation }) {
  const { units } = useGarage().settings;

  return (
    <Page>
      <Loaded query={useBatteryHealth()}>
        {health => (
          <>
            {health.estimate ? (
              <FullRangeCard health={health} units={units} />
            ) : (
              <EmptyState
                icon="battery-heart-variant"
                title="No data yet; open the app while the car is awake."
                message="The first reading gives the range at 100%."
              />
            )}
            <LinkRow
              icon="star-four-points-outline"
              title="Range when new"
              description={
                health.newRangeKm
                  ? formatDistance(health.newRangeKm, units)
                  : 'Enter it to see how much is left'
              }
              onPress={() => navigation.navigate('NewRange')}
            />
            {health.estimate && (
              <FullRangeTrend newRangeKm={health.newRangeKm} units={units} />
            )}
            <HealthMethod
              capacityKwh={health.estimate?.capacityKwh}
              units={units}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}

export default needsCar(BatteryHealth, 'follow its battery over the years');
