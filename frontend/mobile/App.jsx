import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Glyph from '@/components/common/Glyph';
import DoubleTapGuard from '@/components/layout/DoubleTapGuard';
import { darkTheme, lightTheme } from '@/config/theme';
import { FoldProvider } from '@/device/fold';
import Shell from '@/navigation/Shell';
import { createStore } from '@/store/store';

const PAPER_SETTINGS = { icon: Glyph };

export default function App() {
  const [store] = useState(createStore);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <SafeAreaProvider>
          <DoubleTapGuard>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
              />
              <FoldProvider>
                <Shell />
              </FoldProvider>
            </PaperProvider>
          </DoubleTapGuard>
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
