import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Loaded from '@/components/common/Loaded';
import { useGarage } from '@/hooks/garage';
import { useStoredStatus } from '@/hooks/status';
import CarCockpit from './CarCockpit';
import CockpitWithoutCar from './CockpitWithoutCar';

export default function Cockpit() {
  const { vehicle } = useGarage();
  const status = useStoredStatus();

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      {vehicle ? (
        <Loaded query={status}>
          {/* Keyed, so that a question asked about one car is never answered for another. */}
          {stored => (
            <CarCockpit key={vehicle.id} vehicle={vehicle} {...stored} />
          )}
        </Loaded>
      ) : (
        <CockpitWithoutCar />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
