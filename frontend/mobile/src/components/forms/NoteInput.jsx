import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import Caption from '@/components/common/Caption';

/** Several lines of text. The label stands above, as scrolled lines would run through a floating one. */
export default function NoteInput({ label, ...rest }) {
  return (
    <View>
      <Caption aria-hidden>{label}</Caption>
      <TextInput
        multiline
        mode="outlined"
        numberOfLines={4}
        aria-label={label}
        {...rest}
      />
    </View>
  );
}
