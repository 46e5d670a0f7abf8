import { useController } from 'react-hook-form';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';

/** A `ChoiceRow` as a react-hook-form field, under its label. */
export default function ChoiceField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <>
      <Caption aria-hidden>{label}</Caption>
      <ChoiceRow
        label={label}
        options={options}
        value={field.value}
        disabled={field.disabled}
        onChange={field.onChange}
      />
    </>
  );
}
