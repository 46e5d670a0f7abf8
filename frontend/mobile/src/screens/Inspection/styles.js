import { StyleSheet } from 'react-native';
import { space } from '@/config/theme';

export default StyleSheet.create({
  card: { paddingBottom: space.gap },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  choice: { flexGrow: 1 },
  photo: { minHeight: 200 },
});
