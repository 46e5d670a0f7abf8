import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Recap from './Recap';
import UnansweredDrives from './UnansweredDrives';

/** Meets every way of leaving the HUD after a drive. Earlier drives are brought up only while none is under way. */
export default function HudRecap({ feed: { readout, log }, unit }) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);

  usePreventRemove(readout.holdsTrip, ({ data }) => {
    log.checkpoint();
    setLeaveAction(data.action);
  });

  if (!leaveAction) {
    return readout.isBetweenDrives && <UnansweredDrives />;
  }
  const drive = log.latestTrip();
  return (
    <Recap
      key={drive.id}
      drive={drive}
      unit={unit}
      keep={log.keep}
      discard={log.discard}
      onDone={() => navigation.dispatch(leaveAction)}
      onDismiss={() => setLeaveAction(null)}
    />
  );
}
