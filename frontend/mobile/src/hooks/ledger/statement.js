import { useScope } from '@/hooks/garage';
import {
  loadComparison,
  loadStatement,
  saveComparison,
} from '@/services/ledger/statementService';
import { defineQuery } from '@/store/records';

const useComparisonQuery = defineQuery('comparison', loadComparison, [
  'settings',
]);
const useStatementQuery = defineQuery('statement', loadStatement, [
  'trip',
  'charge_session',
  'expense',
  'settings',
  'entitlement',
]);

export const useStatement = month =>
  useStatementQuery({ scope: useScope(), month });

export const useComparison = () => ({
  query: useComparisonQuery(useScope()),
  save: saveComparison,
});
