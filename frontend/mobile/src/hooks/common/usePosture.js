import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { isTablet, useHalfFold } from '@/device/fold';
import { postureOf } from '@/models/layout/posture';

/** 'folded', 'tabletop', 'book' or 'unfolded'. A hinge runs through the middle of the window. */
export default function usePosture() {
  const { width, height } = useWindowDimensions();
  const largestArea = useRef(0);
  largestArea.current = Math.max(largestArea.current, width * height);

  return postureOf({
    halfFold: useHalfFold(),
    width,
    areaShare: (width * height) / largestArea.current,
    tablet: isTablet(),
  });
}
