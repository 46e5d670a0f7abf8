import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { clock } from '@/device/clock';
import { useGarage } from '@/hooks/garage';

/** A react-hook-form over a yup schema, which starts with `valuesAt(nowMs)` and is disabled in the demo. */
export default function useRecordForm(schema, valuesAt) {
  const [defaultValues] = useState(() => valuesAt(clock.now()));
  return useForm({
    defaultValues,
    resolver: yupResolver(schema),
    context: clock,
    disabled: useGarage().scope.isDemo,
  });
}

/** Those of a form's clean values that the owner changed. */
export const changesIn = (form, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => form.getValues(name) !== form.formState.defaultValues[name],
    ),
  );
