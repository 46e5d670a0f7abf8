import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ABOVE_TABS } from '../routes';
import OwnerTabs from './OwnerTabs';
import { screensFor, Stack, stackProps } from './stackParts';

const aboveTabs = screensFor(ABOVE_TABS);

export default function TopStack() {
  const { bottom } = useSafeAreaInsets();

  return (
    <Stack.Navigator {...stackProps}>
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
