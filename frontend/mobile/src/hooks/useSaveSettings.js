import { saveSettings } from '@/services/settingsService';
import useAction from './useAction';

export default function useSaveSettings() {
  return useAction(saveSettings);
}
