import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import { useStoredStatus } from '@/hooks/status';

/** Shows a screen, with the latest `reading`, only once that holds a position. */
export default function needsPosition(Screen) {
  function WithPosition() {
    return (
      <Loaded query={useStoredStatus()}>
        {({ reading }) =>
          reading && reading.lat !== null ? (
            <Screen reading={reading} />
          ) : (
            <EmptyState
              icon="map-marker-question-outline"
              title="No position yet"
              message="It comes with the next reading, if your car account shares the location."
            />
          )
        }
      </Loaded>
    );
  }
  return needsCar(WithPosition, 'see where it is parked');
}
