import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Notice from '@/components/common/Notice';
import FrameCamera from '@/components/media/FrameCamera';
import { radius, space } from '@/config/theme';
import { useLampScan } from '@/hooks/lamps';
import { lampById } from '@/models/lamps/catalogue';
import LampRows from './LampRows';

// The viewfinder is square, so the aiming box covers exactly the frame that is read.
const FRAME = { share: 0.35, side: 224 };
const SHARE_OF_HEIGHT = 0.42;

export default function Viewfinder({ onFound, onFailure }) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { start, isUnsure, lookalikeIds } = useLampScan({ onFound, onFailure });
  const side = Math.min(width - 2 * space.page, height * SHARE_OF_HEIGHT);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Camera view with an aiming box"
        style={[styles.finder, { width: side, height: side }]}
      >
        <FrameCamera frame={FRAME} onReady={start} onFailure={onFailure} />
        <View
          style={[
            styles.shade,
            { borderWidth: (side * (1 - FRAME.share)) / 2 },
          ]}
        >
          <View style={styles.box} />
        </View>
      </View>
      {isUnsure ? (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title="Not sure"
          message={
            lookalikeIds.length > 0
              ? 'Compare it with the lamps below. Another color can mean something else, and any red lamp needs attention now.'
              : 'Still looking. Move closer, avoid glare and keep one whole lamp in the box.'
          }
        >
          <ActionButton
            mode="outlined"
            onPress={() => navigation.navigate('Handbook')}
          >
            Open the handbook
          </ActionButton>
        </Notice>
      ) : (
        <Notice
          icon="line-scan"
          title="Hold one lamp in the box"
          message="Scan only while parked. No picture is saved or sent."
        />
      )}
      <LampRows
        heading="Lamps of this shape"
        lamps={lookalikeIds.map(lampById)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: 'black',
  },
  shade: { flex: 1, borderColor: 'rgba(0, 0, 0, 0.45)', pointerEvents: 'none' },
  box: {
    flex: 1,
    margin: -3,
    borderWidth: 3,
    borderRadius: 6,
    borderColor: 'white',
  },
});
