import dayjs from 'dayjs';
import { object, string } from 'yup';
import {
  amountField,
  currencyField,
  pastField,
  textField,
} from '@/utils/formFields';
import { toMinor, toTypedAmount } from '@/utils/money';

export const EXPENSE_CATEGORIES = [
  'charging',
  'insurance',
  'service',
  'tires',
  'parking',
  'other',
];

/** The one category that counts against gasoline in the statement. */
export const ENERGY_CATEGORY = 'charging';

export const expenseSchema = object({
  amount: amountField({ min: 0.001, ifEmpty: 'Enter the amount.' }),
  currency: currencyField(),
  category: string().oneOf(EXPENSE_CATEGORIES),
  dateMs: pastField(),
  note: textField(500),
});

export const expenseValues = ({
  amountMinor = null,
  currency,
  category,
  date,
  note,
}) => ({
  amount: toTypedAmount(amountMinor, currency),
  currency,
  category,
  dateMs: dayjs(date).startOf('day').valueOf(),
  note: note ?? '',
});

export const expenseFields = ({ amount, dateMs, ...others }) => ({
  ...others,
  amountMinor: toMinor(amount, others.currency),
  date: dayjs(dateMs).format('YYYY-MM-DD'),
});
