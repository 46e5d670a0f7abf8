import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { HUD_INKS } from '@/components/drawings/hud/inks';
import { space } from '@/config/theme';
import CloseTool from './CloseTool';
import ThemeTabs from './ThemeTabs';
import ToolBar from './ToolBar';

function FadingBar({ controls: { visible, reveal }, style, children }) {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(visible ? 1 : 0),
  }));
  return (
    <Animated.View
      pointerEvents={visible ? 'auto' : 'none'}
      onTouchStart={reveal}
      onPointerDown={reveal}
      onFocus={reveal}
      style={[styles.bar, style, fade]}
    >
      {children}
    </Animated.View>
  );
}

/** Two bars that fade, over the face. Its children do not fade. */
export default function Controls({ shape, controls, choices, children }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, styles[shape]]}>
      <FadingBar
        controls={controls}
        style={[styles.themes, shape === 'landscape' && styles.leading]}
      >
        <CloseTool />
        <ThemeTabs choices={choices} />
      </FadingBar>
      <View style={[styles.offers, OFFER_PLACES[shape]]}>{children}</View>
      <FadingBar controls={controls}>
        <ToolBar choices={choices} />
      </FadingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  tabletop: { justifyContent: 'flex-end' },
  book: { left: '50%' },
  bar: { padding: space.gap, backgroundColor: HUD_INKS.ground },
  themes: { flexDirection: 'row', justifyContent: 'center', gap: space.gap },
  leading: { justifyContent: 'flex-start' },
  offers: { alignItems: 'center', gap: space.gap, pointerEvents: 'box-none' },
  low: { marginTop: 'auto' },
  corner: {
    position: 'absolute',
    top: space.gap,
    right: space.gap,
    alignItems: 'flex-end',
  },
});

const OFFER_PLACES = {
  portrait: styles.low,
  book: styles.low,
  landscape: styles.corner,
};
