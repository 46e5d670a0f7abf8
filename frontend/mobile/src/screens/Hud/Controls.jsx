import { StyleSheet, View } from 'react-native';
import { GROUND } from '@/components/drawings/hud/inks';
import { space } from '@/config/theme';
import { DRIFT_PX } from '@/models/hud/drift';
import CloseTool from './CloseTool';
import Fading from './Fading';
import ThemeTabs from './ThemeTabs';
import ToolBar from './ToolBar';

function FadingBar({ controls: { visible, reveal }, style, children }) {
  return (
    <Fading
      visible={visible}
      pointerEvents={visible ? 'auto' : 'none'}
      onTouchStart={reveal}
      onPointerDown={reveal}
      onFocus={reveal}
      style={[styles.bar, style]}
    >
      {children}
    </Fading>
  );
}

/** Two bars that fade, and children that do not. `onClearing` gets the band that they leave free. */
export default function Controls({
  shape,
  controls,
  choices,
  onClearing,
  children,
}) {
  const wide = shape === 'landscape';
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, styles[shape]]}>
      <FadingBar
        controls={controls}
        style={[styles.themes, wide && styles.leading]}
      >
        <CloseTool />
        <ThemeTabs choices={choices} />
      </FadingBar>
      {shape !== 'tabletop' && (
        <View
          style={styles.clearing}
          onLayout={({ nativeEvent }) => onClearing(nativeEvent.layout)}
        />
      )}
      <View style={[styles.offers, wide && styles.corner]}>{children}</View>
      <FadingBar controls={controls}>
        <ToolBar choices={choices} />
      </FadingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  book: { left: '50%' },
  bar: { padding: space.gap, backgroundColor: GROUND },
  themes: { flexDirection: 'row', justifyContent: 'center', gap: space.gap },
  leading: { justifyContent: 'flex-start' },
  clearing: { flex: 1, marginVertical: DRIFT_PX, pointerEvents: 'none' },
  offers: { alignItems: 'center', gap: space.gap, pointerEvents: 'box-none' },
  corner: {
    position: 'absolute',
    top: space.gap,
    right: space.gap,
    alignItems: 'flex-end',
  },
});
