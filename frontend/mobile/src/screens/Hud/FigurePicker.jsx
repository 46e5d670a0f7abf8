import { useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import { GROUND } from '@/components/drawings/hud/inks';
import { screenChanged } from '@/components/layout/DoubleTapGuard';
import FullScreenDialog from '@/components/layout/FullScreenDialog';
import { COLUMN_MAX_WIDTH, space } from '@/config/theme';
import { FIGURE_NAMES } from '@/models/hud/figures/arrange';
import Option from './Option';
import { tabsStyle, TRAY } from './styles';

const SIDES = ['Left', 'Right'];

/** Takes the whole screen, so that every figure is in reach with no scrolling, also in landscape. */
export default function FigurePicker({ choices, onDismiss }) {
  const [slot, setSlot] = useState(0);
  useLayoutEffect(() => {
    screenChanged.emit();
    return screenChanged.emit;
  }, []);

  return (
    <FullScreenDialog
      label="Large figures"
      backgroundColor={GROUND}
      onDismiss={onDismiss}
    >
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.heading}>
          <View role="radiogroup" aria-label="Side" style={tabsStyle}>
            {SIDES.map((side, index) => (
              <Option
                key={side}
                label={`${side} figure`}
                chosen={index === slot}
                onPress={() => setSlot(index)}
              />
            ))}
          </View>
          <ActionButton mode="outlined" onPress={onDismiss}>
            Done
          </ActionButton>
        </View>
        <View role="radiogroup" aria-label="Figure" style={styles.grid}>
          {Object.entries(FIGURE_NAMES).map(([id, name]) => (
            <Option
              key={id}
              label={name}
              chosen={id === choices.figureIds[slot]}
              onPress={() => choices.chooseFigure(slot, id)}
              style={styles.tile}
            />
          ))}
        </View>
        <Caption>
          Automatic shows the range, and the charge on arrival when the car’s
          navigation has a destination. It also stands in for a figure that is
          not known.
        </Caption>
      </ScrollView>
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    gap: space.page,
    padding: space.gap,
  },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.gap,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  tile: { flexBasis: 132, paddingHorizontal: 4, backgroundColor: TRAY },
});
