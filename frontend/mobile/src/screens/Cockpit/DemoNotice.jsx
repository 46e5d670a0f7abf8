import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useDemo } from '@/hooks/demo';

const WORDS = {
  title: 'This is a demo car',
  message:
    'Its data is made up and read-only, so there is nothing to refresh or wake.',
};

export function DemoDialog({ visible, onClose }) {
  const navigation = useNavigation();
  return (
    <ConfirmDialog
      {...WORDS}
      visible={visible}
      confirmLabel="Connect car"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        navigation.navigate('Connect');
      }}
    />
  );
}

export default function DemoNotice() {
  const navigation = useNavigation();
  const { leave } = useDemo();

  return (
    <>
      <Notice icon="flask-outline" {...WORDS}>
        <ActionButton
          mode="outlined"
          onPress={() => navigation.navigate('Connect')}
        >
          Connect car
        </ActionButton>
        <ActionButton mode="text" busy={leave.busy} onPress={leave.run}>
          Leave demo
        </ActionButton>
      </Notice>
      <FailureNotice error={leave.error} />
    </>
  );
}
