import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '@/config/theme';

/** Names the rows that follow it on a page. */
export default function GroupHeading({ children }) {
  return (
    <Text role="heading" variant="titleSmall" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.gap },
});
