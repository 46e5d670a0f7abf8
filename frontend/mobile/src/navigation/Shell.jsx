import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Loaded from '@/components/common/Loaded';
import Spinner from '@/components/common/Spinner';
import { useStartup } from '@/hooks/storage';
import { linking } from './linking';
import TopStack from './stacks/TopStack';

// Made once, so that the shell's clock tick does not render the screens again.
const screens = <TopStack />;

export default function Shell() {
  const theme = useTheme();
  const startup = useStartup();

  return (
    <View style={[styles.shell, { backgroundColor: theme.colors.background }]}>
      <Loaded query={startup}>
        {() => (
          <NavigationContainer
            theme={theme}
            linking={linking}
            fallback={<Spinner />}
          >
            {screens}
          </NavigationContainer>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
