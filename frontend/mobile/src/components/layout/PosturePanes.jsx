import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { space } from '@/config/theme';
import usePosture from '@/hooks/common/usePosture';

const HINGE_CLEARANCE = 16;
const PANES_MAX_WIDTH = 1100;

const Scroller = props => (
  <ScrollView nestedScrollEnabled alwaysBounceVertical={false} {...props} />
);

/**
 * A screen in two parts: one column when folded, above and below the hinge on a table, else side by side.
 * Every posture has the same tree, so what the parts hold survives a change.
 */
export default function PosturePanes({ first, second }) {
  const posture = usePosture();
  const { height } = useWindowDimensions();
  const frame = useRef(null);
  const [top, setTop] = useState(0);
  const layout = LAYOUTS[posture];
  const folded = posture === 'folded';
  const aboveHinge = posture === 'tabletop' && {
    height: (height - HINGE_CLEARANCE) / 2 - top,
  };

  return (
    <View
      ref={frame}
      testID={`posture-${posture}`}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((x, y) => setTop(y))}
    >
      <Scroller tabIndex={folded ? 0 : -1} contentContainerStyle={layout.panes}>
        <Scroller
          tabIndex={folded ? -1 : 0}
          style={[layout.first, aboveHinge]}
          contentContainerStyle={[styles.content, !folded && styles.padded]}
        >
          {first}
        </Scroller>
        <Scroller
          tabIndex={folded ? -1 : 0}
          style={layout.second}
          contentContainerStyle={[styles.content, !folded && styles.padded]}
        >
          {second}
        </Scroller>
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fit: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.gap },
  padded: { paddingHorizontal: space.page, paddingVertical: space.gap },
  stacked: { flex: 1, gap: HINGE_CLEARANCE },
  sideBySide: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PANES_MAX_WIDTH,
  },
  hinged: { gap: HINGE_CLEARANCE },
});

const twoPanes = { first: styles.fill, second: styles.fill };

const LAYOUTS = {
  folded: {
    panes: [styles.content, styles.padded],
    first: styles.fit,
    second: styles.fit,
  },
  tabletop: { panes: styles.stacked, first: styles.fit, second: styles.fill },
  book: { panes: [styles.sideBySide, styles.hinged], ...twoPanes },
  unfolded: { panes: styles.sideBySide, ...twoPanes },
};
