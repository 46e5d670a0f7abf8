import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGarage } from '@/hooks/garage';
import { useCarPolling } from '@/hooks/status';
import { ABOVE_TABS } from '../routes';
import OwnerTabs from './OwnerTabs';
import { screensFor, Stack, stackProps } from './stackParts';

const aboveTabs = screensFor(ABOVE_TABS);

/** Whether the owner is past Welcome. Leaving the demo or removing the last car leads back to it. */
function useStarted() {
  const navigation = useNavigation();
  const { vehicle, settings } = useGarage();
  const started =
    vehicle !== null || settings.demoVehicleId !== null || settings.withoutCar;
  const hadStarted = useRef(started);

  useEffect(() => {
    if (hadStarted.current && !started) {
      navigation.reset({ routes: [{ name: 'Welcome' }] });
    }
    hadStarted.current = started;
  }, [navigation, started]);

  return started;
}

export default function TopStack() {
  const { bottom } = useSafeAreaInsets();
  const started = useStarted();
  useCarPolling();

  return (
    <Stack.Navigator
      {...stackProps}
      initialRouteName={started ? 'Tabs' : 'Welcome'}
    >
      <Stack.Screen
        name="Tabs"
        component={OwnerTabs}
        options={{ headerShown: false }}
      />
      <Stack.Group screenOptions={{ contentStyle: { paddingBottom: bottom } }}>
        {aboveTabs}
      </Stack.Group>
    </Stack.Navigator>
  );
}
