import { Text } from 'react-native-paper';
import GroupHeading from '@/components/common/GroupHeading';
import Page from '@/components/layout/Page';
import BluetoothSteps from './BluetoothSteps';
import NoticeChoice from './NoticeChoice';

export default function CatchAwake() {
  return (
    <Page>
      <Text variant="bodyLarge">
        The app reads your car only while the app is open and the car is awake.
        The best moment is just after you park or plug in.
      </Text>
      <GroupHeading>Be told when it is awake</GroupHeading>
      <NoticeChoice />
      <GroupHeading>Open the app when you leave the car</GroupHeading>
      <BluetoothSteps />
    </Page>
  );
}
