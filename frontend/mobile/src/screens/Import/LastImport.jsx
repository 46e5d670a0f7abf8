import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FactLine from '@/components/common/FactLine';
import FailureNotice from '@/components/common/FailureNotice';
import { useDemo } from '@/hooks/demo';
import { useChooseVehicle, useGarage } from '@/hooks/garage';
import { useUndoImport } from '@/hooks/import';
import { formatNumber } from '@/utils/text';
import { formatDate } from '@/utils/time';
import ProgressSheet from '../Settings/ProgressSheet';

function ImportedCar({ vehicle, snapshotCount, billCount }) {
  const navigation = useNavigation();
  const { lockedIds, scope } = useGarage();
  const { leave } = useDemo();
  const choosing = useChooseVehicle();

  async function show() {
    const isOwn = !scope.isDemo || (await leave.run()).ok;
    if (isOwn && (await choosing.run(vehicle)).ok) {
      navigation.navigate(snapshotCount > 0 ? 'CockpitTab' : 'ChargingTab');
    }
  }

  return (
    <>
      <Text variant="titleSmall">{vehicle.displayName}</Text>
      {snapshotCount > 0 && (
        <FactLine label="Snapshots added" value={formatNumber(snapshotCount)} />
      )}
      {billCount > 0 && (
        <FactLine label="Bills added" value={formatNumber(billCount)} />
      )}
      <FailureNotice error={leave.error ?? choosing.error} />
      {lockedIds.includes(vehicle.id) ? (
        <Caption variant="bodyMedium">
          The free plan shows only the car that it follows.
        </Caption>
      ) : (
        <ActionButton mode="outlined" onPress={show}>
          Show this car
        </ActionButton>
      )}
    </>
  );
}

export default function LastImport({ parts, onUndone }) {
  const { entitlement } = useGarage();
  const undo = useUndoImport();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    setAsking(false);
    if ((await undo.run()).ok) {
      onUndone();
    }
  }

  return (
    <Panel title={`Last import, ${formatDate(parts[0].importedAtMs)}`}>
      {parts.map(part => (
        <ImportedCar key={part.vehicleId} {...part} />
      ))}
      {entitlement.tier === 'free' && (
        <Caption variant="bodyMedium">
          All of it is kept. The free plan shows the most recent part.
        </Caption>
      )}
      <FailureNotice error={undo.error} />
      <ActionButton
        mode="text"
        busy={undo.busy}
        onPress={() => setAsking(true)}
      >
        Undo this import
      </ActionButton>
      <ConfirmDialog
        visible={asking}
        destructive
        title="Undo the last import?"
        message="Its snapshots, trips, charges and bills are removed. What you recorded or edited yourself stays."
        confirmLabel="Undo"
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
      {undo.progress && (
        <ProgressSheet title="Undoing" progress={undo.progress} />
      )}
    </Panel>
  );
}
