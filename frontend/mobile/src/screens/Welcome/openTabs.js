/** Starts the tabs afresh, with no way back to the welcome screens. `screen` opens on top of the tab's first. */
export const openTabs = (navigation, tab = 'CockpitTab', screen) =>
  navigation.reset({
    routes: [
      {
        name: 'Tabs',
        params: { screen: tab, params: screen && { screen, initial: false } },
      },
    ],
  });
