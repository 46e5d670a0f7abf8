import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts } from '@/config/theme';
import { useNoticeTaps } from '@/hooks/status';
import UnansweredDrives from '@/screens/Recap/UnansweredDrives';
import { TABS } from '../routes';
import { screensFor, Stack, stackProps } from './stackParts';

const BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator();

function TabPill({ icon, focused, color }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        focused && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon source={icon} size={22} color={color} />
    </View>
  );
}

const tabs = TABS.map(({ name, title, icon, routes }) => {
  const screens = screensFor(routes);
  const TabStack = () => (
    <Stack.Navigator {...stackProps}>{screens}</Stack.Navigator>
  );
  const options = {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: props => <TabPill icon={icon} {...props} />,
  };
  return (
    <Tab.Screen key={name} name={name} component={TabStack} options={options} />
  );
});

function renderTabBar(props) {
  const { state, descriptors } = props;
  const { hidesTabs } = descriptors[state.routes[state.index].key].options;
  return hidesTabs ? null : <BottomTabBar {...props} />;
}

const withUnansweredDrives = ({ children }) => (
  <>
    {children}
    <UnansweredDrives />
  </>
);

export default function OwnerTabs() {
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  useNoticeTaps();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      layout={withUnansweredDrives}
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingLeft: left, paddingRight: right },
        tabBarHideOnKeyboard: true,
        // Five larger labels would not fit across a phone.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.onSurface,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarIconStyle: styles.pill,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.bar,
          {
            height: BAR_HEIGHT + bottom,
            backgroundColor: colors.surfaceVariant,
          },
        ],
      }}
    >
      {tabs}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 3, borderTopWidth: 0 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  label: {
    marginTop: 2,
    fontFamily: fonts.medium,
    fontSize: 11.5,
    lineHeight: 16,
  },
});
