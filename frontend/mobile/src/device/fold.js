import { useFoldingFeature } from '@logicwind/react-native-fold-detection';

export { FoldingFeatureProvider as FoldProvider } from '@logicwind/react-native-fold-detection';
export { isTablet } from 'react-native-device-info';

/** How the hinge last stood: 'tabletop', 'book' or null. */
export function useHalfFold() {
  const { isTableTop, isBook } = useFoldingFeature();
  return (isTableTop && 'tabletop') || (isBook && 'book') || null;
}
