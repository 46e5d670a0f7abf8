import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import TextField from '@/components/forms/TextField';
import Page from '@/components/layout/Page';
import { detailsSchema } from '@/models/inspection/inputs';

/** Asks which car a report is about, and hands the answer to `action`. */
export default function DetailsForm({
  carName,
  vinEnd,
  submitLabel,
  action,
  onSaved,
}) {
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: { carName: carName ?? '', vinEnd: vinEnd ?? '' },
  });
  const submit = handleSubmit(async details => {
    const { ok, value } = await action.run(details);
    if (ok) {
      onSaved(value);
    }
  });

  return (
    <Page>
      <TextField
        control={control}
        name="carName"
        label="Car"
        hint="Heads the report, such as “White Model Y”."
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="vinEnd"
        label="Last 6 of the VIN"
        hint="Optional. It is at the base of the windshield."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FailureNotice error={action.error} />
      <ActionButton busy={action.busy} onPress={submit}>
        {submitLabel}
      </ActionButton>
    </Page>
  );
}
