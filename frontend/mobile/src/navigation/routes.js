import catchAwake from '@/screens/CatchAwake/routes';
import charging from '@/screens/Charging/routes';
import cockpit from '@/screens/Cockpit/routes';
import expenses from '@/screens/Expenses/routes';
import handbook from '@/screens/Handbook/routes';
import history from '@/screens/History/routes';
import hud from '@/screens/Hud/routes';
import imports from '@/screens/Import/routes';
import inspection from '@/screens/Inspection/routes';
import lamps from '@/screens/Lamps/routes';
import launch from '@/screens/Launch/routes';
import plans from '@/screens/Plans/routes';
import sentry from '@/screens/Sentry/routes';
import settings from '@/screens/Settings/routes';
import statement from '@/screens/Statement/routes';
import tires from '@/screens/Tires/routes';
import toolkit from '@/screens/Toolkit/routes';
import trips from '@/screens/Trips/routes';
import welcome from '@/screens/Welcome/routes';
import widgets from '@/screens/Widgets/routes';

// A route is `{name, path, title, load, options}`. Its code loads when it is first shown.

/** Each tab is a stack that starts on its first route. */
export const TABS = [
  {
    name: 'CockpitTab',
    title: 'Cockpit',
    icon: 'car-electric',
    routes: [...cockpit, ...tires, ...history],
  },
  { name: 'TripsTab', title: 'Trips', icon: 'map-marker-path', routes: trips },
  {
    name: 'ChargingTab',
    title: 'Charging',
    icon: 'ev-station',
    routes: charging,
  },
  {
    name: 'ToolkitTab',
    title: 'Toolkit',
    icon: 'toolbox-outline',
    routes: [
      ...toolkit,
      ...inspection,
      ...lamps,
      ...handbook,
      ...expenses,
      ...sentry,
    ],
  },
  {
    name: 'SettingsTab',
    title: 'Settings',
    icon: 'cog-outline',
    routes: [...settings, ...imports, ...widgets],
  },
];

/** These cover the tabs, and any screen can open them by name. */
export const ABOVE_TABS = [
  ...welcome,
  ...hud,
  ...launch,
  ...statement,
  ...plans,
  ...catchAwake,
];
