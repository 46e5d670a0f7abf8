import { StyleSheet } from 'react-native';
import { space } from '@/config/theme';

export default StyleSheet.create({
  stack: { gap: space.gap },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.page,
  },
});
