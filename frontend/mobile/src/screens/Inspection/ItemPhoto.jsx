import { View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Loaded from '@/components/common/Loaded';
import Notice from '@/components/common/Notice';
import EnlargeablePhoto from './EnlargeablePhoto';
import styles from './styles';

/** An item's photo, and whatever stood in the way of one. */
export default function ItemPhoto({ item, photo }) {
  const renderPhoto = uri =>
    uri ? (
      <EnlargeablePhoto uri={uri} label={`Photo of item ${item.itemNo}`} />
    ) : (
      <Notice tone="warning" message="This photo’s file is missing." />
    );

  return (
    <>
      {item.photoName ? (
        <View style={styles.photo}>
          <Loaded query={photo.query}>{renderPhoto}</Loaded>
        </View>
      ) : null}
      <FailureNotice error={photo.attach.error ?? photo.remove.error} />
      {photo.cameraDenied && (
        <Notice
          tone="warning"
          message="This app may not use the camera. Allow it in settings, or choose a photo from your library."
        >
          <ActionButton mode="outlined" onPress={photo.openSettings}>
            Open settings
          </ActionButton>
        </Notice>
      )}
    </>
  );
}
