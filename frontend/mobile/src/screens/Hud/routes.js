export default [
  {
    name: 'Hud',
    path: 'hud',
    title: 'Speed HUD',
    load: () => import('./Hud'),
    options: {
      headerShown: false,
      animation: 'fade',
      navigationBarHidden: true,
      autoHideHomeIndicator: true,
      // A swipe across the screen changes the theme; only one from the edge goes back.
      fullScreenGestureEnabled: false,
      contentStyle: { backgroundColor: 'black' },
    },
  },
];
