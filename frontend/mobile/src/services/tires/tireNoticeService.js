import {
  askToNotify,
  notificationsAllowed,
  onNotificationTap,
  showNotification,
} from '@/device/notifications';
import { allowsVehicles } from '@/models/plan/allowance';
import { isDriving } from '@/models/status/reading';
import { describeAlerts } from '@/models/tires/tireWords';
import { ownerDatabase } from '@/repositories/core/database';
import { vehicleRepository } from '@/repositories/garage/vehicleRepository';
import { allowanceIn, chooseVehicle } from '@/services/garage/garageService';
import { loadSettings } from '@/services/settings/settingsService';

const CHANNEL = { id: 'tires', name: 'Tire alerts' };

/** The first alert is when permission is asked, unless that would put a dialog in front of a driver. */
export async function notifyOfTireAlerts(vehicle, reading, raised) {
  const mayNotify = isDriving(reading) ? notificationsAllowed : askToNotify;
  if (raised.length === 0 || !(await mayNotify())) {
    return;
  }
  const { units } = await loadSettings();
  for (const { title, message, alerts } of describeAlerts(raised, units)) {
    await showNotification({
      id: alerts[0].id,
      channel: CHANNEL,
      title: `${vehicle.displayName}: ${title}`,
      body: message,
      data: { vehicleId: vehicle.id },
    });
  }
}

async function showAlertedCar(vehicleId) {
  const [vehicles, allowance] = await Promise.all([
    vehicleRepository.all(ownerDatabase),
    allowanceIn({ isDemo: false }),
  ]);
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  if (vehicle && allowsVehicles(allowance, vehicles.length)) {
    await chooseVehicle(vehicle);
  }
}

/** On a tap, makes the notification's car the shown one and calls `listener`. */
export const onTireNoticeTap = listener =>
  onNotificationTap(({ vehicleId }) =>
    showAlertedCar(vehicleId).then(listener, listener),
  );
