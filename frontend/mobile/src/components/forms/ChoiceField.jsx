import { useController } from 'react-hook-form';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import FactLine from '@/components/common/FactLine';

/** A `ChoiceRow` as a react-hook-form field, under its label. A read-only form just names the choice. */
export default function ChoiceField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  if (field.disabled) {
    const chosen = options.find(({ value }) => value === field.value);
    return <FactLine label={label} value={chosen.label} />;
  }
  return (
    <>
      <Caption aria-hidden>{label}</Caption>
      <ChoiceRow
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
