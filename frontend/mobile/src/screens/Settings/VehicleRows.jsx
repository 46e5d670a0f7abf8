import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import LinkRow from '@/components/common/LinkRow';
import Notice from '@/components/common/Notice';
import { useDemo } from '@/hooks/demo';
import { useGarage } from '@/hooks/garage';
import { isFollowed } from '@/models/garage/following';
import { describeVehicle } from '@/models/garage/vin';
import { shownWrap } from '@/models/garage/wraps';
import { allowsVehicles } from '@/models/plan/allowance';

const PAID_ONLY = 'Comes with a paid plan';

const describeWrap = (car, allowance) =>
  allowance.wraps
    ? `${car.displayName} · ${shownWrap(car, allowance)?.name ?? 'No wrap'}`
    : PAID_ONLY;

function LeaveDemo() {
  const { leave } = useDemo();
  return (
    <>
      <Notice
        icon="flask-outline"
        title="The demo is showing"
        message="Leaving clears its cars. Your own records stay."
      >
        <ActionButton mode="outlined" busy={leave.busy} onPress={leave.run}>
          Leave demo
        </ActionButton>
      </Notice>
      <FailureNotice error={leave.error} />
    </>
  );
}

export default function VehicleRows() {
  const { navigate } = useNavigation();
  const { vehicle, vehicles, scope, allowance } = useGarage();
  const cars = scope.isDemo ? [] : vehicles;
  const hasRoom = allowsVehicles(allowance, cars.filter(isFollowed).length + 1);

  return (
    <>
      {scope.isDemo && <LeaveDemo />}
      {cars.map(car => (
        <LinkRow
          key={car.id}
          icon="car-electric-outline"
          title={car.displayName}
          description={
            describeVehicle(car) + (isFollowed(car) ? '' : ' · Not followed')
          }
          onPress={() => navigate('Vehicle', { id: car.id })}
        />
      ))}
      <LinkRow
        icon="plus"
        title={cars.length > 0 ? 'Add a car' : 'Connect car'}
        description={
          hasRoom ? null : 'Upgrade, or stop following your car first'
        }
        onPress={() => navigate(hasRoom ? 'Connect' : 'Plans')}
      />
      {vehicle && (
        <LinkRow
          icon="palette-outline"
          title="Custom wrap"
          description={describeWrap(vehicle, allowance)}
          onPress={() => navigate('SettingsWrap')}
        />
      )}
    </>
  );
}
