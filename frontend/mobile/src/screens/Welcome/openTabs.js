/** Starts the tabs afresh, with no way back to the welcome screens. */
export const openTabs = (navigation, tab = 'CockpitTab') =>
  navigation.reset({
    routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }],
  });
