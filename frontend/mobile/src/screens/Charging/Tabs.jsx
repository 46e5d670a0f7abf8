import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { space, TOUCH_TARGET } from '@/config/theme';

/** Material's secondary tabs, which Paper lacks. */
export default function Tabs({ names, shown, onShow }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.tabs, { borderColor: colors.outlineVariant }]}
    >
      {names.map(name => {
        const isShown = name === shown;
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isShown}
            onPress={() => onShow(name)}
            style={[styles.tab, isShown && { borderColor: colors.primary }]}
          >
            <Text
              variant="titleSmall"
              style={{
                color: isShown ? colors.primary : colors.onSurfaceVariant,
              }}
            >
              {name}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -space.page,
    marginBottom: space.gap,
    borderBottomWidth: 1,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.gap,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
