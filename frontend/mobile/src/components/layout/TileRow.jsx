import { StyleSheet, View } from 'react-native';
import { space } from '@/config/theme';

export default function TileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
});
