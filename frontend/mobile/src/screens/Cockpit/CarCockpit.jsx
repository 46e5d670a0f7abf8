import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CabinTiles from '@/components/cards/CabinTiles';
import TireAlertNotice from '@/components/cards/TireAlertNotice';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Notice from '@/components/common/Notice';
import PosturePanes from '@/components/layout/PosturePanes';
import { space } from '@/config/theme';
import useNow from '@/hooks/common/useNow';
import usePosture from '@/hooks/common/usePosture';
import { useGarage } from '@/hooks/garage';
import { useLiveCar } from '@/hooks/status';
import { useTireAlerts } from '@/hooks/tires';
import { describeOpenings, insightsFrom } from '@/models/status/statusWords';
import { formatAsOf } from '@/utils/time';
import CarActions from './CarActions';
import CarTitle from './CarTitle';
import ConnectionNotice from './ConnectionNotice';
import DemoNotice, { DemoDialog } from './DemoNotice';
import Insights from './Insights';
import LongerView from './LongerView';
import RangeCard from './RangeCard';
import SleepCard from './SleepCard';
import TiresCard from './TiresCard';

export default function CarCockpit({ vehicle, reading, state, pace }) {
  const { units } = useGarage().settings;
  const nowMs = useNow();
  const live = useLiveCar(vehicle, nowMs);
  const alerts = useTireAlerts();
  const posture = usePosture();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const folded = posture === 'folded';
  const onTable = posture === 'tabletop';
  const standsOpen = reading && describeOpenings(reading);

  const actions = (
    <CarActions
      live={live}
      state={state}
      onRefresh={vehicle.isDemo ? () => setDialog('demo') : live.refresh}
      onWake={() => setDialog(vehicle.isDemo ? 'demo' : 'wake')}
    />
  );
  const details = (
    <>
      <TireAlertNotice alerts={alerts} units={units} />
      {standsOpen && (
        <Notice
          tone="warning"
          icon="car-door"
          title={standsOpen}
          message={formatAsOf(reading.takenAtMs, nowMs)}
        />
      )}
      <Insights
        insights={insightsFrom({
          vehicle,
          reading,
          state,
          pace,
          readingOnOpen: live.readingOnOpen,
          canAsk: live.canAsk,
          units,
          nowMs,
        })}
      />
      {reading && (
        <TiresCard
          reading={reading}
          alerts={alerts}
          units={units}
          vehicle={vehicle}
        />
      )}
    </>
  );

  return (
    <>
      <PosturePanes
        first={
          <>
            <CarTitle vehicle={vehicle} state={state} nowMs={nowMs} />
            <ConnectionNotice notice={live.notice} onRetry={live.refresh} />
            <RangeCard
              reading={reading}
              state={state}
              units={units}
              nowMs={nowMs}
            />
            {reading && (
              <CabinTiles reading={reading} units={units} nowMs={nowMs} />
            )}
            {!onTable && details}
          </>
        }
        second={
          <>
            {!folded && (
              <View style={!onTable && styles.besideTitle}>{actions}</View>
            )}
            {onTable && details}
            <SleepCard nowMs={nowMs} />
            {reading && (
              <LongerView reading={reading} units={units} nowMs={nowMs} />
            )}
            {vehicle.isDemo && <DemoNotice />}
          </>
        }
      />
      {folded && <View style={styles.dock}>{actions}</View>}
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

const styles = StyleSheet.create({
  besideTitle: { paddingTop: space.gap },
  dock: { paddingHorizontal: space.page, paddingVertical: space.gap },
});
