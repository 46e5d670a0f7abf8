import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import HudCanvas from '@/components/drawings/hud/HudCanvas';
import { HUD_INKS } from '@/components/drawings/hud/inks';
import { fitLayout } from '@/components/drawings/hud/themes';
import { captionFor } from '@/models/hud/caption';
import { DRIFT_PX } from '@/models/hud/drift';
import { duckInto } from '@/models/hud/duck';

function spokenReading(readout, caption, theme) {
  const { speed, unitLabel } = readout;
  const figure = speed === null ? 'unknown' : `${speed} ${unitLabel}`;
  return [`Speed ${figure}`, caption.remark, theme.describe?.(readout)]
    .filter(Boolean)
    .join(', ');
}

/** The drawn theme, with its caption as text in the place that the theme leaves for it. */
export default function Instrument({ theme, choices, feed, isDemo, clearing }) {
  const [size, setSize] = useState({ y: 0, ...useWindowDimensions() });
  const { layout, scale } = fitLayout(theme, size);
  const caption = captionFor(feed.readout, choices, isDemo);
  const noticeInk = HUD_INKS[caption.tone];
  const [x, y] = layout.caption.centre;
  const captionStyle = {
    color: noticeInk ?? theme.inks.accent,
    fontFamily: theme.fontFamily,
    fontSize: layout.caption.size * scale,
    transform: [{ translateX: x * scale }, { translateY: y * scale }],
  };

  // The controls must never cover the instrument. The face has a margin to drift in; they have none.
  const box = { y: size.y + DRIFT_PX, height: size.height };
  const ducked = duckInto(clearing, box, layout.height * scale);
  const duck = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(ducked.shift) },
      { scale: withTiming(ducked.scale) },
    ],
  }));

  function measure({ nativeEvent }) {
    // A browser gives a covered screen no size.
    if (nativeEvent.layout.height > 0) {
      setSize(nativeEvent.layout);
    }
  }

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={spokenReading(feed.readout, caption, theme)}
      onLayout={measure}
      style={[styles.instrument, duck]}
    >
      <HudCanvas
        theme={theme}
        size={size}
        unit={choices.unit}
        gauge={feed.gauge}
        noticeInk={noticeInk}
      />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <Text
          allowFontScaling={false}
          style={[styles.caption, captionStyle, theme.captionStyle]}
        >
          {caption.text}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  instrument: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  caption: { includeFontPadding: false },
});
