import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import LampPicture from '@/components/drawings/LampPicture';
import { space } from '@/config/theme';
import {
  COLOR_NAMES,
  inOtherColors,
  SEVERITIES,
} from '@/models/lamps/catalogue';
import LampRows from './LampRows';

const TONES = { stop: 'error', check: 'warning', info: 'info' };

/** A lamp's meaning, severity and guide. A scan adds its `confidence` and, as children, its own buttons. */
export default function LampDetails({ lamp, confidence, children }) {
  const navigation = useNavigation();
  const match = confidence ? ` · ${Math.floor(confidence * 100)}% match` : '';

  return (
    <>
      <View style={styles.head}>
        <LampPicture lamp={lamp} size={112} />
        <Text role="heading" variant="headlineSmall" style={styles.centred}>
          {lamp.name}
        </Text>
        <Caption variant="bodyMedium" style={styles.centred}>
          {COLOR_NAMES[lamp.color]} lamp{match}
        </Caption>
      </View>
      <Notice
        tone={TONES[lamp.severity]}
        title={SEVERITIES[lamp.severity]}
        message={lamp.meaning}
      />
      <ActionButton
        icon="book-open-variant"
        onPress={() => navigation.navigate('Guide', { guideId: lamp.guideId })}
      >
        Read the guide
      </ActionButton>
      {children}
      <LampRows heading="Is yours another color?" lamps={inOtherColors(lamp)} />
      <Caption style={styles.note}>
        {lamp.isInTeslaManuals
          ? ''
          : 'This is a general car symbol; a Tesla may show a message instead. '}
        The message on your car’s screen and its owner’s manual come first.
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: space.gap, marginBottom: space.gap },
  centred: { textAlign: 'center' },
  note: { marginTop: space.gap },
});
