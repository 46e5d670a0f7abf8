import { clearLog, loadLog, shareLog } from '@/services/log/logService';
import { defineQuery } from '@/store/records';
import useAction from './common/useAction';

export const useLog = defineQuery('log', loadLog, ['log']);

export const useLogSharing = () => useAction(shareLog);

export const useLogClearing = () => useAction(clearLog);
