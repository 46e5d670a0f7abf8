import { StyleSheet } from 'react-native';
import { Appbar } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { COLUMN_MAX_WIDTH, TOUCH_TARGET } from '@/config/theme';
import { useGarage } from '@/hooks/garage';

// The bar has one line, so larger text would only be cut off.
const MAX_TEXT_SCALE = 1.25;

function ShownCar() {
  const { vehicle } = useGarage();
  return (
    vehicle && (
      <Caption
        variant="bodyMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.car}
      >
        {vehicle.isDemo && 'Demo · '}
        {vehicle.displayName}
      </Caption>
    )
  );
}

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
      <Appbar.Content
        title={options.title}
        titleMaxFontSizeMultiplier={MAX_TEXT_SCALE}
      />
      {options.namesCar && <ShownCar />}
      {options.headerRight?.({})}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_MAX_WIDTH },
  car: { maxWidth: '45%', marginRight: 12 },
  back: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
