import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import FailureNotice from '@/components/common/FailureNotice';
import Loaded from '@/components/common/Loaded';
import Page from '@/components/layout/Page';
import { useClipFolder } from '@/hooks/sentry';
import EventList from './EventList';

export default function Sentry({ navigation }) {
  const { query, choose } = useClipFolder();

  const chooser = (label, mode) => (
    <>
      <ActionButton
        mode={mode}
        icon="folder-open-outline"
        busy={choose.busy}
        onPress={choose.run}
      >
        {choose.progress?.step ?? label}
      </ActionButton>
      <FailureNotice error={choose.error} />
    </>
  );

  return (
    <Loaded query={query}>
      {folder =>
        folder ? (
          <EventList
            folder={folder}
            chooser={chooser('Choose another folder', 'outlined')}
            onOpen={eventId => navigation.navigate('SentryEvent', { eventId })}
          />
        ) : (
          <Page>
            <EmptyState
              icon="usb-flash-drive-outline"
              title="Watch Sentry and dashcam clips"
              message="Connect the car’s USB drive, then choose the drive, its TeslaCam folder or any folder inside. Nothing on it is changed or uploaded."
            >
              {chooser('Choose folder', 'contained')}
              <ActionButton
                mode="text"
                onPress={() =>
                  navigation.navigate('Guide', { guideId: 'viewing-clips' })
                }
              >
                Read the guide
              </ActionButton>
            </EmptyState>
          </Page>
        )
      }
    </Loaded>
  );
}
