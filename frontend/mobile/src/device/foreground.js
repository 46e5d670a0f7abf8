import { AppState } from 'react-native';

export const isForeground = () => AppState.currentState === 'active';

export function onForegroundChange(listener) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}
