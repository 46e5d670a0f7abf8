import { createNativeStackNavigator } from '@react-navigation/native-stack';
import onDemand from '../onDemand';
import ScreenGuard from '../ScreenGuard';
import TitleBar from '../TitleBar';

export const Stack = createNativeStackNavigator();

export const stackProps = {
  screenOptions: { header: props => <TitleBar {...props} /> },
  screenLayout: props => <ScreenGuard {...props} />,
};

export const screensFor = routes =>
  routes.map(({ name, title, load, options }) => (
    <Stack.Screen
      key={name}
      name={name}
      component={onDemand(load)}
      options={{ title, ...options }}
    />
  ));
