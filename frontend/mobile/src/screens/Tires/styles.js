import { StyleSheet } from 'react-native';
import { space } from '@/config/theme';

const SWATCH_SIZE = 34;

export default StyleSheet.create({
  centred: { textAlign: 'center' },
  cutaway: { gap: 2, paddingBottom: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: 2,
    borderRadius: 12,
  },
  preview: { alignSelf: 'center' },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.gap,
    marginBottom: space.gap,
  },
  option: {
    flexGrow: 1,
    minWidth: '15%',
    borderWidth: 2,
    borderColor: 'transparent',
  },
  optionContent: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: space.gap,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SWATCH_SIZE / 2,
    overflow: 'hidden',
  },
  bands: { position: 'absolute', width: '100%', height: '100%' },
  band: { flex: 1 },
});
