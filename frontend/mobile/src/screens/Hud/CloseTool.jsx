import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/config/theme';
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

/** Close alone, above a page that has no other controls. */
export const CloseHeader = () => <CloseTool style={styles.alone} />;

const styles = StyleSheet.create({
  // It takes no height from the page, which in landscape needs it all.
  alone: {
    alignSelf: 'flex-start',
    margin: space.gap,
    marginBottom: -(TOUCH_TARGET + space.gap),
    zIndex: 1,
  },
});
