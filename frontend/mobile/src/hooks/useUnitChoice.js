import { chooseUnit } from '@/services/settingsService';
import useAction from './useAction';

export default function useUnitChoice() {
  return useAction(chooseUnit);
}
