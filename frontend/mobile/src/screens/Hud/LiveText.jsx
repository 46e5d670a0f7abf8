import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

// Only an input's text can be set from the UI thread.
const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** A centred line that follows the shared string `text` with no render. Screen readers skip it. */
export default function LiveText({ text, style, ...rest }) {
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <AnimatedInput
      aria-hidden
      readOnly
      tabIndex={-1}
      animatedProps={animatedProps}
      style={[styles.line, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', padding: 0, textAlign: 'center' },
});
