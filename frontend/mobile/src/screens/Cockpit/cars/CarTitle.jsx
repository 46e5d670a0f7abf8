import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import { space, TOUCH_TARGET } from '@/config/theme';
import { useCarStatus } from '@/hooks/cockpit';
import { useGarage } from '@/hooks/garage';
import { isFollowed } from '@/models/garage/following';
import { describeModel, describeVehicle } from '@/models/garage/vin';
import CarSwitcher from './CarSwitcher';
import StatePill from './StatePill';

const NAME_MIN_WIDTH = 130;

/** " · Comet is at 54%". */
function OtherCar({ car, nowMs }) {
  const { reading, outlook } = useCarStatus(car, nowMs).currentData ?? {};
  if (!reading || reading.socPct === null) {
    return null;
  }
  const level =
    outlook.words.note?.tone === 'estimate'
      ? `is probably at ${outlook.socPct}%`
      : `${outlook.freshness === 'fresh' ? 'is' : 'was'} at ${reading.socPct}%`;
  return ` · ${car.displayName} ${level}`;
}

export default function CarTitle({ vehicle, state, isReading, nowMs }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { vehicles, lockedIds, pickDue } = useGarage();
  const other = vehicles.find(
    car =>
      car.id !== vehicle.id && isFollowed(car) && !lockedIds.includes(car.id),
  );
  const [switching, setSwitching] = useState(false);
  const openSwitcher = () => setSwitching(true);

  return (
    <>
      <View style={styles.row}>
        <TouchableRipple
          role="button"
          aria-haspopup="dialog"
          accessibilityHint="Switches car"
          borderless
          onPress={openSwitcher}
          style={[styles.car, { flexBasis: NAME_MIN_WIDTH * fontScale }]}
        >
          <View>
            <View style={styles.nameRow}>
              <Text
                variant="headlineSmall"
                numberOfLines={2}
                style={styles.name}
              >
                {vehicle.displayName}
              </Text>
              <Icon
                source="chevron-down"
                size={22}
                color={colors.onSurfaceVariant}
              />
            </View>
            <Caption>
              {other ? (
                <>
                  {vehicle.isDemo ? 'Demo' : describeModel(vehicle)}
                  <OtherCar car={other} nowMs={nowMs} />
                </>
              ) : (
                describeVehicle(vehicle)
              )}
            </Caption>
          </View>
        </TouchableRipple>
        <StatePill
          vehicle={vehicle}
          state={state}
          isReading={isReading}
          nowMs={nowMs}
        />
      </View>
      {state?.carState === 'offline' && (
        <Caption>
          A sleeping car often reports offline. It may also have no signal.
        </Caption>
      )}
      {pickDue && (
        <Notice
          title="Pick your active car"
          message="The free plan follows one car. The others keep their data."
        >
          <ActionButton mode="outlined" onPress={openSwitcher}>
            Pick a car
          </ActionButton>
        </Notice>
      )}
      <CarSwitcher
        nowMs={nowMs}
        visible={switching}
        onClose={() => setSwitching(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.gap,
    paddingTop: space.gap,
  },
  car: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, borderRadius: 4 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
