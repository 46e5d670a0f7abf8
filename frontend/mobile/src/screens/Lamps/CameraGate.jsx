import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import FailureNotice from '@/components/common/FailureNotice';
import Spinner from '@/components/common/Spinner';
import usePermission from '@/hooks/common/usePermission';
import BrowseButton from './BrowseButton';

const EXPLANATIONS = {
  askable: {
    icon: 'camera-outline',
    title: 'Point the camera at a lamp',
    message:
      'The scanner names a dashboard lamp and says what to do. It works offline, and no picture is saved or sent.',
  },
  denied: {
    icon: 'camera-off-outline',
    title: 'The camera is not allowed',
    message:
      'Allow the camera for this app in settings, or find your lamp by its picture.',
  },
  unavailable: {
    icon: 'camera-off-outline',
    title: 'No camera is available',
    message: 'You can still find your lamp by its picture.',
  },
};

/** Mounts `children` once the camera is allowed. Until then it says why, and offers the lamps by picture. */
export default function CameraGate({ children }) {
  const { verdict, ask, openSettings } = usePermission('camera');
  if (verdict === null) {
    return <Spinner />;
  }
  return verdict === 'granted' ? (
    children
  ) : (
    <>
      <EmptyState {...EXPLANATIONS[verdict]}>
        {verdict === 'askable' && (
          <ActionButton busy={ask.busy} onPress={ask.run}>
            Allow camera
          </ActionButton>
        )}
        {verdict === 'denied' && (
          <ActionButton icon="open-in-new" onPress={openSettings.run}>
            Open settings
          </ActionButton>
        )}
        <BrowseButton />
      </EmptyState>
      <FailureNotice error={ask.error ?? openSettings.error} />
    </>
  );
}
