import { useEffect, useState } from 'react';
import {
  checkPermission,
  openSystemSettings,
  requestPermission,
} from '@/device/permissions';
import { logError, UserFacingError } from '@/utils/errors';
import useAction from './useAction';
import useOnShow from './useOnShow';

// Android's check cannot tell a refusal from a question never asked, so a known refusal stands.
const keepRefusal = checked => known =>
  known === 'denied' && checked === 'askable' ? known : checked;

/**
 * For 'location' or 'camera'. `verdict` is null until known, then 'granted', 'askable', 'denied',
 * 'approximate' or 'unavailable'. It is checked again whenever the owner comes back, as from the system's settings.
 */
export default function usePermission(capability) {
  const onShow = useOnShow();
  const [verdict, setVerdict] = useState(null);

  useEffect(() => {
    if (onShow) {
      checkPermission(capability).then(
        checked => setVerdict(keepRefusal(checked)),
        error => {
          logError(error);
          setVerdict('unavailable');
        },
      );
    }
  }, [capability, onShow]);

  const ask = useAction(async () =>
    setVerdict(await requestPermission(capability)),
  );
  const openSettings = useAction(async () => {
    if (!(await openSystemSettings())) {
      throw new UserFacingError(
        `A page cannot open the browser’s settings. Allow ${capability} beside the address bar, then reload.`,
      );
    }
  });

  return { verdict, ask, openSettings };
}
