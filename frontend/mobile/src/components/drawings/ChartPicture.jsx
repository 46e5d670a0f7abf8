import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import StillCanvas from '@/components/media/StillCanvas';
import { fonts } from '@/config/theme';
import { LABEL, SPAN } from './chartLayout';
import ChartScene from './ChartScene';

const CLEARANCE = 6;

/** The part of a chart that scrubbing leaves alone: its lines and labels. */
function ChartPicture({ layout }) {
  const { colors } = useTheme();
  const { plot, textScale, xTicks, yTicks, endLabels, spans } = layout;
  const lineHeight = LABEL.height * textScale;
  const type = {
    color: colors.onSurfaceVariant,
    fontSize: LABEL.fontSize * textScale,
    lineHeight,
  };

  const labels = [
    ...yTicks.map(({ label, top }) => ({
      label,
      top: top - lineHeight / 2,
      left: -CLEARANCE,
      width: plot.left,
      textAlign: 'right',
    })),
    ...xTicks.map(({ label, left, width }) => ({
      label,
      bottom: 0,
      left: left - width,
      width: 2 * width,
      textAlign: 'center',
    })),
    ...endLabels.map(({ label, top, color }) => ({
      label,
      top: top - lineHeight / 2,
      left: plot.right + CLEARANCE,
      color,
      fontFamily: fonts.semiBold,
    })),
  ];

  return (
    <View style={[StyleSheet.absoluteFill, styles.picture]}>
      <StillCanvas width={layout.width} height={layout.height}>
        <ChartScene layout={layout} colors={colors} />
      </StillCanvas>
      {spans.map(
        ({ left, width, icons }, index) =>
          icons.length > 0 && (
            <View
              key={index}
              style={[
                styles.icons,
                { left, width, top: plot.bottom - SPAN.iconSize - CLEARANCE },
              ]}
            >
              {icons.map(icon => (
                <Icon
                  key={icon}
                  source={icon}
                  size={SPAN.iconSize}
                  color={colors.onSurfaceVariant}
                />
              ))}
            </View>
          ),
      )}
      {labels.map(({ label, ...place }, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.label, type, place]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export default memo(ChartPicture);

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  icons: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  label: { position: 'absolute', fontFamily: fonts.regular },
});
