import { useNavigation } from '@react-navigation/native';
import { trayStyle } from './styles';
import Tool from './Tool';

export default function CloseTool({ style }) {
  const navigation = useNavigation();
  return (
    <Tool
      icon="close"
      label="Close the HUD"
      onPress={navigation.goBack}
      style={[trayStyle, style]}
    />
  );
}
