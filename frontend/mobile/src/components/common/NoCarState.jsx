import { useNavigation } from '@react-navigation/native';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';

export default function NoCarState({ message, children }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="car-electric-outline"
      title="No car yet"
      message={message}
    >
      <ActionButton onPress={() => navigation.navigate('Connect')}>
        Connect car
      </ActionButton>
      {children}
    </EmptyState>
  );
}
