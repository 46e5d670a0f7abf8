import { saveComparison } from '@/services/statementService';
import {
  useComparisonQuery,
  useStatementQuery,
} from '@/store/queries/ledgerQueries';
import useGarage from './useGarage';

export const useStatement = month =>
  useStatementQuery({ scope: useGarage().scope, month });

export const useComparison = () => ({
  query: useComparisonQuery(useGarage().scope),
  save: saveComparison,
});
