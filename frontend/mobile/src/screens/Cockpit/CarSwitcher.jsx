import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import CarRow from '@/components/cards/CarRow';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Sheet from '@/components/common/Sheet';
import { useChooseVehicle, useGarage } from '@/hooks/garage';

export default function CarSwitcher({ visible, onClose }) {
  const navigation = useNavigation();
  const { vehicle, vehicles, vehicleChoice } = useGarage();
  const choose = useChooseVehicle();
  const isLocked = car => vehicleChoice === 'made' && car.id !== vehicle.id;

  function leaveFor(route) {
    onClose();
    navigation.navigate(route);
  }

  async function pick(car) {
    if (isLocked(car)) {
      leaveFor('Plans');
    } else if ((await choose.run(car)).ok) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={vehicle.isDemo ? 'Demo cars' : 'Your cars'}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton mode="text" onPress={() => leaveFor('Connect')}>
            {vehicle.isDemo ? 'Connect car' : 'Add a car'}
          </ActionButton>
          <ActionButton mode="text" onPress={onClose}>
            Close
          </ActionButton>
        </>
      }
    >
      {vehicles.map(car => (
        <CarRow
          key={car.id}
          car={car}
          checked={car.id === vehicle.id && vehicleChoice !== 'due'}
          note={isLocked(car) && 'Upgrade to open'}
          onPress={() => pick(car)}
          contentStyle={styles.row}
        />
      ))}
      <FailureNotice error={choose.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 6 },
});
