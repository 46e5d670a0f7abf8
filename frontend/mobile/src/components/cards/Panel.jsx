import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, space } from '@/config/theme';

/** The rounded card. With `onPress`, all of it is a button. */
export default function Panel({
  title,
  onPress,
  style,
  contentStyle,
  children,
  ...rest
}) {
  const { colors } = useTheme();
  const frame = [
    styles.panel,
    { backgroundColor: colors.surfaceVariant },
    style,
  ];
  const content = (
    <View style={[styles.content, contentStyle]}>
      {title ? (
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );

  return onPress ? (
    <TouchableRipple
      role="button"
      borderless
      onPress={() => onPress()}
      style={frame}
      {...rest}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View style={frame} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card },
  content: { gap: space.gap, padding: space.page },
});
