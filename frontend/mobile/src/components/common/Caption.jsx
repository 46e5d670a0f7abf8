import { Text, useTheme } from 'react-native-paper';

/** Secondary text. */
export default function Caption({ variant = 'bodySmall', style, ...rest }) {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...rest}
    />
  );
}
