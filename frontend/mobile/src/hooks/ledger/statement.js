import { useScope } from '@/hooks/garage';
import {
  loadComparison,
  loadStatement,
  saveComparison,
} from '@/services/ledger/statementService';
import { defineQuery } from '@/store/records';

export { saveAwayPrice } from '@/services/ledger/priceService';

const useComparisonQuery = defineQuery('comparison', loadComparison, [
  'settings',
]);
const useStatementQuery = defineQuery('statement', loadStatement, [
  'trip',
  'charge_session',
  'expense',
  'geofence',
  'settings',
  'entitlement',
]);

export const useStatement = month =>
  useStatementQuery({ scope: useScope(), month });

export function useComparison() {
  const scope = useScope();
  return {
    query: useComparisonQuery(scope),
    save: comparison => saveComparison(comparison, scope),
  };
}
