import { useNavigation } from '@react-navigation/native';
import ActionButton from './ActionButton';
import Notice from './Notice';

export default function UpgradePrompt({ title, message }) {
  const navigation = useNavigation();
  return (
    <Notice icon="lock-open-variant-outline" title={title} message={message}>
      <ActionButton
        mode="outlined"
        onPress={() => navigation.navigate('Plans')}
      >
        Upgrade
      </ActionButton>
    </Notice>
  );
}
