import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import HudCanvas from '@/components/drawings/hud/HudCanvas';
import { fitLayout } from '@/components/drawings/hud/themes';
import { captionFor } from '@/models/hud/caption';
import { DRIFT_PX } from '@/models/hud/drift';
import { duckInto } from '@/models/hud/duck';
import LargeFigure from './LargeFigure';

function spokenReading(readout, caption, theme) {
  const { speed, unitLabel } = readout;
  const figure = speed === null ? 'unknown' : `${speed} ${unitLabel}`;
  return [`Speed ${figure}`, caption.remark, theme.describe?.(readout)]
    .filter(Boolean)
    .join(', ');
}

/** The drawn theme, with its caption and large figures as text in the places that it leaves for them. */
export default function Instrument({
  theme,
  choices,
  feed,
  figures,
  isDemo,
  clearing,
}) {
  const [size, setSize] = useState({ y: 0, ...useWindowDimensions() });
  const { layout, scale } = fitLayout(theme, size);
  const caption = captionFor(feed.readout, choices, isDemo);
  const noticeInk = theme.inks[caption.tone];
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
    <Animated.View onLayout={measure} style={[styles.instrument, duck]}>
      <HudCanvas
        theme={theme}
        size={size}
        unit={choices.unit}
        gauge={feed.gauge}
        warnAbove={choices.warnAbove}
        leftShare={figures.large[0].share}
        rightShare={figures.large[1].share}
        noticeInk={noticeInk}
      />
      <View
        accessible
        role="img"
        aria-label={spokenReading(feed.readout, caption, theme)}
        style={[StyleSheet.absoluteFill, styles.centred]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.caption, captionStyle, theme.captionStyle]}
        >
          {caption.text}
        </Text>
      </View>
      {figures.large.map((figure, index) => (
        <LargeFigure
          key={index}
          figure={figure}
          theme={theme}
          slots={layout.slots}
          index={index}
          scale={scale}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  instrument: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  caption: { includeFontPadding: false },
});
