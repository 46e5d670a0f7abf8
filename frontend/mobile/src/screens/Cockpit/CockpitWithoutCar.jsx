import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import NoCarState from '@/components/common/NoCarState';
import Page from '@/components/layout/Page';
import { useDemo } from '@/hooks/demo';

export default function CockpitWithoutCar() {
  const navigation = useNavigation();
  const { enter } = useDemo();

  return (
    <Page>
      <NoCarState message="Connect your car to see its range, cabin and tires. The speed HUD and the toolkit work without one.">
        <ActionButton
          mode="outlined"
          onPress={() => navigation.navigate('Hud')}
        >
          Speed HUD
        </ActionButton>
        <ActionButton mode="text" busy={enter.busy} onPress={enter.run}>
          Try demo
        </ActionButton>
        <FailureNotice error={enter.error} />
      </NoCarState>
    </Page>
  );
}
