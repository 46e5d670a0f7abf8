import { TABLE_NAMES } from '@/models/backup/tables';
import { loadHoldings } from '@/services/backupService';
import { addEndpoints } from '../records';

export const { useHoldingsQuery } = addEndpoints(({ query }) => ({
  holdings: query(loadHoldings, TABLE_NAMES),
}));
