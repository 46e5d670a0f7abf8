import { chooseUnit, saveSettings } from '@/services/settings/settingsService';
import useAction from './common/useAction';

export const useSaveSettings = () => useAction(saveSettings);

export const useUnitChoice = () => useAction(chooseUnit);
