import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureNotice from '@/components/common/FailureNotice';
import Sheet from '@/components/common/Sheet';
import { useChooseVehicle, useGarage } from '@/hooks/garage';
import { isFollowed } from '@/models/garage/following';
import { joined } from '@/utils/text';
import CarSummaryRow from './CarSummaryRow';

export default function CarSwitcher({ visible, nowMs, onClose }) {
  const navigation = useNavigation();
  const { vehicle, vehicles, lockedIds, pickDue } = useGarage();
  const choose = useChooseVehicle();
  const isLocked = car => lockedIds.includes(car.id);
  const [candidate, setCandidate] = useState(null);

  function leaveFor(route) {
    onClose();
    navigation.navigate(route);
  }

  async function show(car) {
    if ((await choose.run(car)).ok) {
      onClose();
    }
    setCandidate(null);
  }

  function pick(car) {
    if (isLocked(car)) {
      leaveFor('Plans');
    } else if (pickDue) {
      setCandidate(car);
    } else {
      show(car);
    }
  }

  if (candidate) {
    const others = vehicles
      .filter(car => car.id !== candidate.id && isFollowed(car))
      .map(car => car.displayName);
    return (
      <ConfirmDialog
        visible
        title={`Follow only ${candidate.displayName}?`}
        message={`This locks ${joined(others)} until you upgrade or stop following ${candidate.displayName}. No records are deleted.`}
        confirmLabel={`Follow ${candidate.displayName}`}
        busy={choose.busy}
        onConfirm={() => show(candidate)}
        onCancel={() => setCandidate(null)}
      />
    );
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
        <CarSummaryRow
          key={car.id}
          car={car}
          checked={car.id === vehicle.id && !pickDue}
          locked={isLocked(car)}
          nowMs={nowMs}
          onPress={() => pick(car)}
        />
      ))}
      <FailureNotice error={choose.error} />
    </Sheet>
  );
}
