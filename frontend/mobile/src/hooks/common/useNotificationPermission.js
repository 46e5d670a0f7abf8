import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/device/foreground';
import { askToNotify, notificationsAllowed } from '@/device/notifications';
import { openSystemSettings } from '@/device/permissions';

/** Whether notifications are `off`, and whether the system `refused` when asked from this screen. */
export default function useNotificationPermission() {
  const [allowed, setAllowed] = useState(null);
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    const check = () => notificationsAllowed().then(setAllowed);
    check();
    return onForegroundChange(check);
  }, []);

  async function ask() {
    const answer = await askToNotify();
    setAllowed(answer);
    setAsked(true);
    return answer;
  }

  const off = allowed === false;
  return { off, refused: off && asked, ask, openSettings: openSystemSettings };
}
