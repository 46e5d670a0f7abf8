import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import HudCanvas from '@/components/drawings/hud/HudCanvas';
import { HUD_INKS } from '@/components/drawings/hud/inks';
import { fitLayout } from '@/components/drawings/hud/themes';
import { captionFor } from '@/models/hud/caption';

function spokenSpeed({ speed, unitLabel }, caption) {
  const figure = speed === null ? 'unknown' : `${speed} ${unitLabel}`;
  return `Speed ${figure}${caption.tone ? `, ${caption.text}` : ''}`;
}

/** The drawn theme, with its caption as text in the place that the theme leaves for it. */
export default function Instrument({ theme, choices, feed, isDemo }) {
  const [size, setSize] = useState(useWindowDimensions());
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

  function measure({ nativeEvent }) {
    // A browser gives a covered screen no size.
    if (nativeEvent.layout.height > 0) {
      setSize(nativeEvent.layout);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={spokenSpeed(feed.readout, caption)}
      onLayout={measure}
      style={styles.instrument}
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
    </View>
  );
}

const styles = StyleSheet.create({
  instrument: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  caption: { includeFontPadding: false },
});
