import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import NoteInput from './NoteInput';

/** An outlined react-hook-form field with its error, or else its hint, beneath. */
export default function TextField({
  control,
  name,
  label,
  hint,
  multiline,
  style,
  ...rest
}) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const Input = multiline ? NoteInput : TextInput;

  return (
    <View style={style}>
      <Input
        ref={field.ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        editable={!field.disabled}
        error={Boolean(error)}
        {...rest}
      />
      {error || hint ? (
        <HelperText
          type={error ? 'error' : 'info'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </HelperText>
      ) : null}
    </View>
  );
}
