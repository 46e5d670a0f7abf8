import { lazy, Suspense, useState } from 'react';
import useOnShow from '@/hooks/common/useOnShow';
import { useGarage } from '@/hooks/garage';
import { useUnansweredDrive } from '@/hooks/hud/recap';
import { SPEED_UNITS } from '@/models/hud/speedUnits';

const Recap = lazy(() => import('./Recap'));

function NextUnanswered() {
  const { units } = useGarage().settings;
  const { drive, keep, discard } = useUnansweredDrive();
  // Held here, so that a drive that the odometer rules out stays up to say so.
  const [shown, setShown] = useState(null);
  const [closedId, setClosedId] = useState(null);
  if (drive && !shown && drive.id !== closedId) {
    setShown(drive);
  }

  function close() {
    setClosedId(shown.id);
    setShown(null);
  }

  return (
    shown && (
      <Suspense>
        <Recap
          key={shown.id}
          drive={shown}
          unit={SPEED_UNITS[units.distance]}
          keep={() => keep(shown.id)}
          discard={() => discard(shown.id)}
          onDone={close}
          onDismiss={close}
        />
      </Suspense>
    )
  );
}

/** Each time that its screen comes on show, asks about the drives that ended with nobody there to answer. */
export default function UnansweredDrives() {
  return useOnShow() && <NextUnanswered />;
}
