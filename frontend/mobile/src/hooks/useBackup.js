import { backUp } from '@/services/backupService';
import useLongAction from './useLongAction';

export default function useBackup() {
  return useLongAction(backUp);
}
