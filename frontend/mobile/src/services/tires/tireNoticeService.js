import {
  askToNotify,
  notificationsAllowed,
  showNotification,
} from '@/device/notifications';
import { isDriving } from '@/models/status/reading';
import { describeAlerts } from '@/models/tires/tireWords';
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
