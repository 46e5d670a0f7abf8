import { StyleSheet } from 'react-native';
import { Appbar } from 'react-native-paper';
import { COLUMN_MAX_WIDTH, TOUCH_TARGET } from '@/config/theme';

export default function TitleBar({ navigation, route, options }) {
  const isFirst = navigation.getState().routes[0].key === route.key;
  return (
    <Appbar.Header mode="small" style={styles.bar}>
      {!isFirst && (
        <Appbar.Action
          isLeading
          icon="arrow-left"
          accessibilityLabel="Back"
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
      <Appbar.Content title={options.title} />
      {options.headerRight?.({})}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_MAX_WIDTH },
  back: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
