import { useWatch } from 'react-hook-form';
import Caption from '@/components/common/Caption';
import LoadedRecord from '@/components/common/LoadedRecord';
import ChoiceField from '@/components/forms/ChoiceField';
import DateField from '@/components/forms/DateField';
import FormPage from '@/components/forms/FormPage';
import MoneyField from '@/components/forms/MoneyField';
import TextField from '@/components/forms/TextField';
import useRecordForm from '@/hooks/common/useRecordForm';
import { useGarage } from '@/hooks/garage';
import { useExpense } from '@/hooks/ledger/expenses';
import {
  ENERGY_CATEGORY,
  expenseFields,
  expenseSchema,
  expenseValues,
} from '@/models/ledger/expenses/expense';
import { CATEGORY_OPTIONS } from './categories';

function ExpenseFields({ expense, save, remove }) {
  const { currency } = useGarage().settings;
  const form = useRecordForm(expenseSchema, nowMs =>
    expenseValues(expense ?? { currency, category: 'other', date: nowMs }),
  );
  const { control } = form;

  return (
    <FormPage
      form={form}
      noun="expense"
      onSave={({ values }) => save(expenseFields(values))}
      deletion={expense && { onDelete: remove }}
    >
      <MoneyField control={control} name="amount" label="Amount" />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      {useWatch({ control, name: 'category' }) === ENERGY_CATEGORY && (
        <Caption>
          The statement adds this to your sessions’ costs, so use it for what
          they leave out, such as a subscription.
        </Caption>
      )}
      <DateField control={control} name="dateMs" label="Date" />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
      />
    </FormPage>
  );
}

export default function ExpenseForm({ route }) {
  const id = route.params?.id;
  const { query, ...actions } = useExpense(id);
  return (
    <LoadedRecord query={query} id={id} noun="expense">
      {expense => <ExpenseFields expense={expense} {...actions} />}
    </LoadedRecord>
  );
}
