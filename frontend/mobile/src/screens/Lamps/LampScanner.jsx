import { useCallback, useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import Page from '@/components/layout/Page';
import useOnShow from '@/hooks/common/useOnShow';
import { lampById } from '@/models/lamps/catalogue';
import BrowseButton from './BrowseButton';
import CameraGate from './CameraGate';
import LampDetails from './LampDetails';
import Viewfinder from './Viewfinder';

function Scan() {
  const onShow = useOnShow();
  const [found, setFound] = useState(null);
  const [hasFailed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  if (found) {
    return (
      <LampDetails lamp={lampById(found.lampId)} confidence={found.confidence}>
        <ActionButton
          mode="outlined"
          icon="camera-outline"
          onPress={() => setFound(null)}
        >
          Scan again
        </ActionButton>
        <BrowseButton />
      </LampDetails>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="The scanner stopped"
        message="It could not read the camera’s picture. If another app is using the camera, close it and try again."
      >
        <ActionButton onPress={() => setFailed(false)}>Try again</ActionButton>
        <BrowseButton />
      </EmptyState>
    );
  }
  return (
    <>
      {onShow && <Viewfinder onFound={setFound} onFailure={fail} />}
      <BrowseButton />
    </>
  );
}

export default function LampScanner() {
  return (
    <Page>
      <CameraGate>
        <Scan />
      </CameraGate>
    </Page>
  );
}
