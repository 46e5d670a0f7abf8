import { useEffect } from 'react';
import { holdScreenAwake } from '@/device/keepAwake';
import useOnShow from './useOnShow';

/** Keeps the display on for as long as the calling component is on show. */
export default function useScreenAwake() {
  const onShow = useOnShow();
  useEffect(() => (onShow ? holdScreenAwake() : undefined), [onShow]);
}
