import { useLinkTo } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { LINK_PREFIX } from '@/config/links';
import { widgetLayout } from '@/models/glance/widgetLayout';

// Lies under its box's content, so that a shortcut is not a button inside a button.
function TapArea({ node: { link, spoken, style } }) {
  const linkTo = useLinkTo();
  return (
    <TouchableRipple
      role="button"
      aria-label={spoken}
      borderless
      onPress={() => linkTo(link.replace(LINK_PREFIX, '/'))}
      style={[styles.tapArea, { borderRadius: style.borderRadius }]}
    >
      <View />
    </TouchableRipple>
  );
}

function Part({ node }) {
  return node.children ? (
    <View style={[styles.box, node.style]}>
      {node.link && <TapArea node={node} />}
      {node.children.map((child, index) => (
        <Part key={index} node={child} />
      ))}
    </View>
  ) : (
    <View aria-hidden style={styles.words}>
      <Text
        allowFontScaling={false}
        numberOfLines={node.lines}
        style={node.style}
      >
        {node.text}
      </Text>
    </View>
  );
}

export default function WidgetPreview({ glance, size, nowMs }) {
  const { colors } = useTheme();
  return (
    <View testID={`${size}-widget`} style={styles[size]}>
      <Part node={widgetLayout(glance, size, colors, nowMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  small: { width: 164, height: 164 },
  medium: { maxWidth: 358, height: 164 },
  large: { maxWidth: 358, height: 348 },
  box: { pointerEvents: 'box-none' },
  words: { pointerEvents: 'none' },
  tapArea: { position: 'absolute', inset: 0 },
});
