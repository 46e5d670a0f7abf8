import { comparisonIn } from '@/models/statement/comparison';
import { saveComparison } from '@/services/statementService';
import { useStatementQuery } from '@/store/queries/ledgerQueries';
import useGarage from './useGarage';

export const useStatement = month =>
  useStatementQuery({ scope: useGarage().scope, month });

export function useComparison() {
  const { settings, scope } = useGarage();
  return {
    comparison: comparisonIn(settings, scope.isDemo),
    save: saveComparison,
  };
}
