import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGarage } from '@/hooks/garage';
import CarCockpit from './CarCockpit';
import CockpitWithoutCar from './CockpitWithoutCar';

export default function Cockpit() {
  const { vehicle } = useGarage();

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      {vehicle ? (
        // Keyed, so that a question asked about one car is never answered for another.
        <CarCockpit key={vehicle.id} vehicle={vehicle} />
      ) : (
        <CockpitWithoutCar />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
