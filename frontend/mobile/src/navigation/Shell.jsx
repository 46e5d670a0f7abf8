import { NavigationContainer } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Loaded from '@/components/common/Loaded';
import Spinner from '@/components/common/Spinner';
import { screenChanged } from '@/components/layout/DoubleTapGuard';
import { useStartup } from '@/hooks/storage';
import ResetValuesDialog from '@/screens/Recovery/ResetValuesDialog';
import { linking } from './linking';
import TopStack from './stacks/TopStack';

const RecoveryStack = lazy(() => import('./stacks/RecoveryStack'));

// Made once, so that the shell's clock tick does not render the screens again.
const screens = <TopStack />;

export default function Shell() {
  const theme = useTheme();
  const { query, ...recovery } = useStartup();

  return (
    <View style={[styles.shell, { backgroundColor: theme.colors.background }]}>
      {recovery.trouble ? (
        <Suspense fallback={<Spinner />}>
          <RecoveryStack {...recovery} />
        </Suspense>
      ) : (
        <Loaded query={query}>
          {() => (
            <NavigationContainer
              theme={theme}
              linking={linking}
              onStateChange={screenChanged.emit}
              fallback={<Spinner />}
            >
              {screens}
            </NavigationContainer>
          )}
        </Loaded>
      )}
      <ResetValuesDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
