import { onNotificationTap } from '@/device/notifications';
import { chooseVehicle, loadGarage } from '@/services/garage/garageService';
import { logError } from '@/utils/errors';

async function showCar(vehicleId) {
  const { followed, scope } = await loadGarage();
  const vehicle = followed.find(({ id }) => id === vehicleId);
  if (vehicle && vehicleId !== scope.vehicleId) {
    await chooseVehicle(vehicle);
  }
}

/** On a tap, makes the notification's car the shown one and calls `listener` with the notification's topic. */
export const onNoticeTap = listener =>
  onNotificationTap(({ vehicleId, topic }) =>
    showCar(vehicleId)
      .catch(logError)
      .then(() => listener(topic)),
  );
