import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

export default function Fading({ visible, style, ...rest }) {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(visible ? 1 : 0),
  }));
  return <Animated.View style={[style, fade]} {...rest} />;
}
