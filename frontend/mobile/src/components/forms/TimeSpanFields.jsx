import DateField from './DateField';

/** A form's `startAtMs` and `endAtMs`. On a new record the end follows the start until the owner sets it. */
export default function TimeSpanFields({ form, isNew }) {
  const { defaultValues: usual, touchedFields, isSubmitted } = form.formState;
  const setEnd = (ms, shouldTouch) =>
    form.setValue('endAtMs', ms, { shouldTouch, shouldValidate: isSubmitted });

  function followStart(startAtMs) {
    const follows = isNew && !touchedFields.endAtMs && startAtMs !== null;
    setEnd(
      follows
        ? startAtMs + usual.endAtMs - usual.startAtMs
        : form.getValues('endAtMs'),
      false,
    );
  }

  return (
    <>
      <DateField
        withTime
        control={form.control}
        name="startAtMs"
        label="Start"
        onPicked={followStart}
      />
      <DateField
        withTime
        control={form.control}
        name="endAtMs"
        label="End"
        onPicked={ms => setEnd(ms, true)}
      />
    </>
  );
}
