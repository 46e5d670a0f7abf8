import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from '@/device/foreground';

/** Whether the owner can see this screen: it is on top, and the app is in the foreground. */
export default function useOnShow() {
  const focused = useIsFocused();
  return useSyncExternalStore(onForegroundChange, isForeground) && focused;
}
