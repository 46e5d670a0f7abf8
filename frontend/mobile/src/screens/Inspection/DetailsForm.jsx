import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import FormPage from '@/components/forms/FormPage';
import TextField from '@/components/forms/TextField';
import { detailsSchema } from '@/models/inspection/inputs';

/** Asks which car a report is about. Unlike a `useRecordForm`, it stays editable in the demo. */
export default function DetailsForm({ details, onSave }) {
  const form = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: {
      carName: details.carName ?? '',
      vinEnd: details.vinEnd ?? '',
    },
  });

  return (
    <FormPage
      form={form}
      noun="details"
      onSave={({ values }) => onSave(values)}
    >
      <TextField
        control={form.control}
        name="carName"
        label="Car"
        hint="Heads the report, such as “White Model Y”."
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="vinEnd"
        label="Last 6 of the VIN"
        hint="Optional. It is at the base of the windshield."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormPage>
  );
}
