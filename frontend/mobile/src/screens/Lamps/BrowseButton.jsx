import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import { LAMPS } from '@/models/lamps/catalogue';

export default function BrowseButton() {
  const navigation = useNavigation();
  return (
    <ActionButton
      mode="outlined"
      icon="view-grid-outline"
      onPress={() => navigation.navigate('LampGallery')}
    >
      {`Browse all ${LAMPS.length} lamps`}
    </ActionButton>
  );
}
