import { EXPENSE_CATEGORIES } from '@/models/ledger/expenses/expense';
import { capitalize } from '@/utils/text';

export const CATEGORY_ICONS = {
  charging: 'ev-station',
  insurance: 'shield-car',
  service: 'wrench-outline',
  tires: 'tire',
  parking: 'parking',
  other: 'receipt-text-outline',
};

export const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map(value => ({
  value,
  label: capitalize(value),
}));
