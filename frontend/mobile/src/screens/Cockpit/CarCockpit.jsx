import { useState } from 'react';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Loaded from '@/components/common/Loaded';
import { useCarStatus } from '@/hooks/cockpit';
import useNow from '@/hooks/common/useNow';
import { useGarage } from '@/hooks/garage';
import { useLiveCar } from '@/hooks/status';
import CarActions from './CarActions';
import CockpitPanes from './CockpitPanes';
import { DemoDialog } from './DemoNotice';

export default function CarCockpit({ vehicle }) {
  const { units } = useGarage().settings;
  const nowMs = useNow();
  const query = useCarStatus(vehicle, nowMs);
  const live = useLiveCar(vehicle, nowMs);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const panesFor = status => (
    <CockpitPanes
      status={status}
      live={live}
      actions={
        <CarActions
          status={status}
          live={live}
          onRefresh={vehicle.isDemo ? () => setDialog('demo') : live.refresh}
          onWake={() => setDialog(vehicle.isDemo ? 'demo' : 'wake')}
        />
      }
    />
  );

  return (
    <>
      <Loaded query={query}>
        {stored => panesFor({ ...stored, vehicle, units, nowMs })}
      </Loaded>
      <DemoDialog visible={dialog === 'demo'} onClose={closeDialog} />
      <ConfirmDialog
        visible={dialog === 'wake'}
        title={`Wake ${vehicle.displayName}?`}
        message="The car will stay awake for about 15 minutes, which uses a little charge. The app sends one wake, then takes a reading."
        confirmLabel="Wake"
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          live.confirmWake();
        }}
      />
    </>
  );
}
