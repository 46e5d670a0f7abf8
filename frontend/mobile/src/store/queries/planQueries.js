import { billing } from '@/services/billingService';
import { addEndpoints } from '../records';

export const { useProductsQuery } = addEndpoints(({ query }) => ({
  products: query(billing.getProducts, ['entitlement']),
}));
