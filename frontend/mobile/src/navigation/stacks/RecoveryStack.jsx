import { NavigationContainer } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import Recovery from '@/screens/Recovery/Recovery';
import { Stack } from './stackParts';

export default function RecoveryStack(recovery) {
  return (
    <NavigationContainer theme={useTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Recovery">
          {() => <Recovery {...recovery} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
